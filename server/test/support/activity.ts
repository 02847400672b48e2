import { randomUUID } from 'node:crypto';
import { TODAY } from './app.js';

/** By default, enough time in the notes for today to count for the streak. */
export function sendVisit({ parent, child }, overrides) {
  return parent.post('/activity', {
    id: randomUUID(),
    childId: child.id,
    kind: 'notes',
    seconds: 300,
    localDate: TODAY,
    ...overrides,
  });
}
