import type { ServingContext } from '../serving/context.js';
import { fillSlots } from '../serving/service.js';
import { countPendingSlots, type Slot } from '../serving/slots.js';
import { saveSlots, type SessionRow } from './queries.js';

/** Fills what it can of `slots`, stores them, and returns them as stored. */
export async function assignQuestions(
  context: ServingContext,
  session: Pick<SessionRow, 'id' | 'kind'>,
  slots: Slot[],
  { isNew }: { isNew: boolean },
): Promise<Slot[]> {
  const filledSlots =
    countPendingSlots(slots) === 0
      ? slots
      : await fillSlots(context, slots, {
          canMoveSlots: isNew,
          // A test keeps exactly the mix that was chosen for it.
          maxMismatchCount: session.kind === 'test' ? 0 : 1,
        });
  await saveSlots(context.client, session.id, filledSlots);
  return filledSlots;
}
