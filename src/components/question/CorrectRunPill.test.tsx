import { screen } from '@testing-library/react-native';
import { launchSignedInApp, pressControls } from '../../../test/appDriver';
import { createFakeServices } from '../../../test/fakeServices';
import { openPractice, openTest } from '../../../test/storeDriver';

const CORRECT_ANSWER = ['A: one', 'Check', 'Next'];

describe('in a practice', () => {
  beforeEach(async () => {
    await launchSignedInApp(createFakeServices(), openPractice);
    await pressControls('Continue practice', ...CORRECT_ANSWER);
  });

  test('the run is shown from the second correct answer, across a skip', async () => {
    expect(screen.queryByLabelText(/in a row/)).toBeNull();
    await pressControls('Skip', ...CORRECT_ANSWER);
    expect(screen.getByLabelText('2 in a row')).toBeOnTheScreen();
  });

  test('a wrong answer ends the run', async () => {
    await pressControls(...CORRECT_ANSWER, 'B: two', 'Check');
    expect(screen.queryByLabelText(/in a row/)).toBeNull();
  });

  test('a correct answer bursts at Check, and not when it is opened again', async () => {
    await pressControls('A: one', 'Check');
    expect(screen.getByTestId('burst', { hidden: true })).toBeOnTheScreen();
    await pressControls('Previous');
    expect(screen.queryByTestId('burst', { hidden: true })).toBeNull();
  });
});

test('a timed test does not reveal a run', async () => {
  await launchSignedInApp(createFakeServices(), openTest);
  await pressControls('Continue test', 'A: one', 'Next', 'A: one', 'Next');
  expect(screen.queryByLabelText(/in a row/)).toBeNull();
});
