import { screen } from '@testing-library/react-native';
import { launchSignedInApp, pressControls } from '../../../test/appDriver';
import {
  buildChapterProgress,
  buildChild,
  buildProgress,
  FRACTIONS,
} from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { getChapter } from '../../catalog/chapters';
import { listExamChapters } from '../../domain/exams';

/** Each chapter has 2 answers, which are right except in `missedChapterId`. */
function buildMockChapters(missedChapterId?) {
  return listExamChapters('sof-imo', 7).map(({ id }) => {
    const isCorrect = id !== missedChapterId;
    return buildChapterProgress(id, {
      notesRead: false,
      attempted: 2,
      correct: isCorrect ? 2 : 0,
      recentAttempted: 2,
      recentCorrect: isCorrect ? 2 : 0,
      recentResults: [isCorrect, isCorrect],
    });
  });
}

async function openPrep({ chapters = [], examDate = '2027-02-09' }) {
  const services = createFakeServices({ children: [buildChild({ examDate })] });
  services.server.handlers['GET /progress'] = () => buildProgress({ chapters });
  await launchSignedInApp(services);
  await pressControls('Prep');
}

describe('after one mock', () => {
  test('the practised chapters are counted apart from the others', async () => {
    const others = buildMockChapters().filter(
      ({ chapterId }) => chapterId !== FRACTIONS,
    );
    await openPrep({ chapters: [buildChapterProgress(FRACTIONS), ...others] });
    expect(
      screen.getByText(
        `1 in progress · ${others.length} with only a few answers`,
      ),
    ).toBeOnTheScreen();
  });

  test('a chapter keeps its status, and says how few answers it has', async () => {
    await openPrep({ chapters: buildMockChapters() });
    expect(screen.getAllByText('In progress · only 2 answers')).not.toEqual([]);
    expect(screen.queryByText(/of last 2 right/)).toBeNull();
  });

  test('the next chapter is the one that lost marks', async () => {
    await openPrep({ chapters: buildMockChapters(FRACTIONS) });
    expect(screen.getByRole('button', { name: /^Up next/ })).toHaveTextContent(
      getChapter(FRACTIONS).title,
      { exact: false },
    );
  });
});

test('a chapter in progress with 18 of its last 20 right shows what is missing', async () => {
  const [firstChapter] = listExamChapters('sof-imo', 7);
  const chapterProgress = buildChapterProgress(firstChapter.id, {
    attempted: 50,
    correct: 30,
    recentAttempted: 20,
    recentCorrect: 18,
    correctAnswersToReady: 30,
  });
  await openPrep({ chapters: [chapterProgress] });
  expect(
    screen.getAllByText(
      'In progress · 60% right overall. Reach 75% to be Ready',
    ),
  ).not.toEqual([]);
});

describe('the mock card', () => {
  test.each([
    ['2027-01-11', 'Take it easy today'],
    ['2027-01-10', 'Save your energy'],
  ])('for an exam on %s says "%s"', async (examDate, expectedTitle) => {
    await openPrep({ examDate });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText('Start mock 1')).toBeNull();
  });

  test.each(['2027-01-12', '2027-01-09'])(
    'for an exam on %s offers a paper',
    async examDate => {
      await openPrep({ examDate });
      expect(screen.getByText('Start mock 1')).toBeOnTheScreen();
    },
  );

  test("still starts a mock on the exam's eve", async () => {
    await openPrep({ examDate: '2027-01-11' });
    await pressControls('Start a mock anyway');
    expect(screen.getByText('Start the paper')).toBeOnTheScreen();
  });
});

test('opening Prep requests the progress once', async () => {
  const services = createFakeServices();
  await launchSignedInApp(services);
  const countRequests = () =>
    services.server.listRequests('GET /progress').length;
  const initialCount = countRequests();
  await pressControls('Prep');
  expect(countRequests()).toBe(initialCount + 1);
});
