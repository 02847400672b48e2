import { screen } from '@testing-library/react-native';
import {
  advanceAppTime,
  enterText,
  launchApp,
  launchSignedInApp,
  pressControls,
} from '../../test/appDriver';
import {
  buildBadges,
  buildChapterProgress,
  buildDailyActivity,
  buildProgress,
  buildRevision,
  FRACTIONS,
  NUMBER_PLAY,
} from '../../test/builders';
import {
  createErrorResponse,
  failConnection,
  withholdResponse,
} from '../../test/fakeServer';
import { createFakeServices } from '../../test/fakeServices';
import {
  listBrowserOnlyStyles,
  listStringsOutsideText,
} from '../../test/renderedTree';
import { openPractice, openTest } from '../../test/storeDriver';

function createPopulatedServices() {
  const services = createFakeServices();
  const today = buildDailyActivity('2027-01-10', {
    seconds: 900,
    questionCount: 12,
    countsForStreak: true,
  });
  Object.assign(services.server.handlers, {
    'GET /progress': () =>
      buildProgress({
        xp: 620,
        level: 2,
        recentDays: [today],
        badges: buildBadges(['first_practice']),
        chapters: [
          buildChapterProgress(FRACTIONS),
          buildChapterProgress(NUMBER_PLAY, { status: 'ready' }),
        ],
      }),
    'GET /activity': () => [today],
    'GET /revision': () => buildRevision(['2027-01-10', '2027-01-12']),
    'GET /sessions': () => [
      {
        id: 'past',
        kind: 'test',
        chapterIds: [FRACTIONS],
        timed: true,
        submittedAt: '2027-01-09T10:30:00.000Z',
        durationSec: 900,
        questionCount: 25,
        correctCount: 20,
      },
    ],
  });
  return services;
}

/** styled-components throws or warns on CSS that it cannot convert; this checks what it lets through. */
function expectNativeView(text: string | RegExp) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  expect(listBrowserOnlyStyles(screen.toJSON())).toEqual([]);
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}

describe('renders with native styles', () => {
  test.each([
    ['Sign-in', [], 'Parents, sign in here'],
    ['Privacy notice', ['privacy notice'], 'What we store'],
  ])('%s', async (_view, controls, expectedText) => {
    await launchApp(createFakeServices());
    await pressControls(...controls);
    expectNativeView(expectedText);
  });

  test('Code entry', async () => {
    await launchApp(createFakeServices());
    await enterText('Email', 'parent@example.com');
    await pressControls('Email me a code');
    expectNativeView('Check your email');
  });

  test('Launch', async () => {
    const services = createFakeServices();
    services.storage.getAllKeys = withholdResponse;
    await launchApp(services);
    expect(screen.getByLabelText('Opening Padak')).toBeOnTheScreen();
    expect(listBrowserOnlyStyles(screen.toJSON())).toEqual([]);
  });

  test('Account loading, failed', async () => {
    const services = createFakeServices();
    services.server.handlers['GET /children'] = failConnection;
    await launchSignedInApp(services);
    expectNativeView("That didn't load");
  });

  test.each([
    ['Child Setup', [], 'Add your child'],
    ['Olympiad picker', [/^Target Olympiad:/], /formerly NSO/],
    ['Exam date sheet', [/^Exam date:/], 'When is the exam?'],
  ])('%s', async (_view, controls, expectedText) => {
    await launchSignedInApp(createFakeServices({ children: [] }));
    await pressControls(...controls);
    expectNativeView(expectedText);
  });

  test.each([
    ['Home', [], '30 days to SOF IMO'],
    ['Child Switcher', [/Switch child$/], "Who's practising?"],
    ['Activity', [/^Streak/], 'January 2027'],
    [
      'Achievements and a badge sheet',
      ['See all', 'First test'],
      /to win this badge/,
    ],
    ['Subject', ['Mathematics'], /chapters ready/],
    ['Chapter', ['Mathematics', 'Working with Fractions'], /min read/],
    ['Prep', ['Prep'], /^1 of \d+ chapters ready/],
    ['Paper pattern', ['Prep', 'Paper pattern'], 'Sections'],
    ['Past results', ['Prep', 'Past results'], '20/25'],
    ['Revision', ['Revision'], '1 question to revise'],
    ['Reports', ['Reports'], 'Accuracy by subject'],
    ['Test Builder', ['Build a test'], 'Difficulty mix'],
    [
      'Chapter picker',
      ['Build a test', 'Choose chapters', 'Number Play'],
      'Done · 1 chapter',
    ],
    [
      'Settings and the time sheet',
      ['Settings', 'Daily reminder', 'Time'],
      'Remind us at',
    ],
    ['Sign-out dialog', ['Settings', 'Sign out'], 'Sign out?'],
    [
      'Account deletion dialog',
      ['Settings', 'Delete my data'],
      'Delete all your data?',
    ],
    [
      'Child deletion dialog',
      ['Settings', 'Kabir', 'Delete child'],
      'Delete Kabir?',
    ],
    [
      'Unsaved changes dialog',
      ['Settings', 'Kabir', 'Class 8', 'Back'],
      'Leave without saving?',
    ],
  ])('%s', async (_view, controls, expectedText) => {
    await launchSignedInApp(createPopulatedServices());
    await pressControls(...controls);
    expectNativeView(expectedText);
  });

  test.each([
    ['Player with feedback', ['B: two', 'Check'], 'Common mistakes'],
    ['Report sheet', ['Report this question'], 'The answer is wrong'],
    [
      'Tutor and its question sheet',
      ['Ask AI Tutor', 'Show the whole question'],
      'The question',
    ],
  ])('%s', async (_view, controls, expectedText) => {
    await launchSignedInApp(createFakeServices(), openPractice);
    await pressControls('Continue practice', ...controls);
    expectNativeView(expectedText);
  });

  test.each([
    ['Question navigator', ['Mark for review', 'All questions'], '1 marked'],
    ['Leave dialog', ['Close'], 'Leave the test?'],
    ['Submit dialog', ['All questions', 'Submit test'], 'Submit your test?'],
    ['Results', ['All questions', 'Submit test', 'Submit'], 'By chapter'],
    [
      'Review',
      ['All questions', 'Submit test', 'Submit', /^Question 1 ·/],
      'Solution 1',
    ],
  ])('%s', async (_view, controls, expectedText) => {
    await launchSignedInApp(createFakeServices(), openTest);
    await pressControls('Continue test', ...controls);
    expectNativeView(expectedText);
  });

  test.each([
    ['Player while generating', withholdResponse, 'Picking your questions'],
    [
      'Player after a failure',
      () => createErrorResponse(503, 'generation_failed'),
      'No new questions yet',
    ],
  ])('%s', async (_view, handler, expectedText) => {
    const services = createPopulatedServices();
    services.server.handlers['POST /sessions'] = handler;
    await launchSignedInApp(services);
    await pressControls('Working with Fractions');
    expectNativeView(expectedText);
  });

  test('Tutor while its reply is slow', async () => {
    const services = createFakeServices();
    services.server.handlers['POST /tutor'] = withholdResponse;
    await launchSignedInApp(services, openPractice);
    await pressControls(
      'Continue practice',
      'Ask AI Tutor',
      'Give me another hint',
    );
    await advanceAppTime(15000);
    expectNativeView('This is taking longer than usual.');
  });
});
