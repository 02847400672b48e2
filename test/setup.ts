import { format } from 'node:util';
import fc from 'fast-check';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

fc.configureGlobal({ seed: 20270110 });

let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...args) => {
      consoleMessages.push(format(...args));
    });
  }
});

afterEach(() => {
  jest.clearAllTimers();
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages[0]}`);
  }
});
