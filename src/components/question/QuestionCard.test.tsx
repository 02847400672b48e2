import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  launchApp,
  launchSignedInApp,
  pressControls,
  terminateApp,
} from '../../../test/appDriver';
import { buildQuestion, buildSession } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { listBrowserOnlyStyles } from '../../../test/renderedTree';
import { openPractice } from '../../../test/storeDriver';

function buildFigure(description) {
  return {
    svg: '<svg viewBox="0 0 100 100"><circle r="9"/></svg>',
    description,
  };
}

const DRAWN_FIELDS = {
  figure: buildFigure('Three arrows.'),
  options: ['Up', 'Down', 'Left', 'Right'],
  optionFigures: ['Up', 'Down', 'Left', 'Right'].map(buildFigure),
  solutionFigure: buildFigure('Four arrows.'),
};

/** Opens a practice in which every question has `fields`, offline and after a restart. */
async function openQuestions(fields) {
  const services = createFakeServices();
  const questions = Array.from({ length: 10 }, (_, index) =>
    buildQuestion(index + 1, fields),
  );
  services.server.handlers['POST /sessions'] = ({ body }) =>
    buildSession(body, { questions });
  await launchSignedInApp(services, openPractice);
  terminateApp();
  services.network.setOnline(false);
  await launchApp(services);
  await pressControls('Continue practice');
}

describe('a drawn question', () => {
  beforeEach(() => openQuestions(DRAWN_FIELDS));

  test('describes its figure and its options to a screen reader', () => {
    expect(screen.getByLabelText('Figure: Three arrows.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'D: Right' })).toBeOnTheScreen();
    expect(listBrowserOnlyStyles(screen.toJSON())).toEqual([]);
  });

  test("shows the solution's figure only after Check", async () => {
    expect(screen.queryByLabelText('Figure: Four arrows.')).toBeNull();
    await pressControls('C: Left', 'Check');
    expect(screen.getByText("Not quite. It's A.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Figure: Four arrows.')).toBeOnTheScreen();
  });

  test('shows the chosen figure beside the correct one', async () => {
    await pressControls('C: Left', 'Check');
    expect(screen.getByText('You chose C')).toBeOnTheScreen();
    expect(screen.getByText('Answer: A')).toBeOnTheScreen();
  });

  test('enlarges an option without choosing it', async () => {
    await pressControls('Enlarge Option B');
    expect(screen.getByRole('img', { name: 'Down' })).toBeOnTheScreen();
    await pressControls('Done');
    expect(screen.getByRole('radio', { name: 'B: Down' })).not.toBeChecked();
  });
});

test("the mistake behind the child's choice comes first", async () => {
  await openQuestions({
    commonMistakes: ['Adding.', 'Halving.'],
    mistakeOptionIndexes: [1, 2],
  });
  await pressControls('C: three', 'Check');
  const [first, second] = screen.getAllByTestId('common-mistake');
  expect(first).toHaveTextContent('Your answer: Halving.');
  expect(second).toHaveTextContent('Adding.');
});

test('a mistake that two options share is shown once', async () => {
  await openQuestions({
    commonMistakes: ['Halving.', 'Halving.'],
    mistakeOptionIndexes: [1, 2],
  });
  await pressControls('C: three', 'Check');
  expect(screen.getByTestId('common-mistake')).toHaveTextContent(
    'Your answer: Halving.',
  );
});

test('a long answer is repeated under the verdict', async () => {
  const answer = 'Both statements are true, and II explains I';
  await openQuestions({ options: [answer, 'two', 'three', 'four'] });
  await pressControls('B: two', 'Check');
  expect(screen.getByText("Not quite. It's A.")).toBeOnTheScreen();
  expect(screen.getAllByText(answer)).toHaveLength(2);
});

test('after Check, nothing scrolls if the verdict is already in view', async () => {
  await openQuestions({});
  fireEvent(screen.getByText('Stem 1'), 'layout', {
    nativeEvent: { layout: { height: 640 } },
  });
  await pressControls('B: two', 'Check');
  fireEvent(screen.getByTestId('solution'), 'layout', {
    nativeEvent: { layout: { y: 420 } },
  });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ y: 0 }),
  );
});

test("the feedback's link opens the notes, which lead back to the question", async () => {
  await openQuestions({});
  await pressControls(
    'B: two',
    'Check',
    "Read this chapter's notes",
    'Back to the question',
  );
  expect(screen.getByText('Solution 1')).toBeOnTheScreen();
});

test('a passage is open at its first question, and one tap away at the next', async () => {
  await openQuestions({ passage: 'A crow was thirsty.' });
  expect(screen.getByText('A crow was thirsty.')).toBeOnTheScreen();
  await pressControls('Skip');
  expect(screen.queryByText('A crow was thirsty.')).toBeNull();
  await pressControls('Read the passage');
  expect(screen.getByText('A crow was thirsty.')).toBeOnTheScreen();
});
