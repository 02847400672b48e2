import { useNavigation } from '@react-navigation/native';

import type { PracticeLevel, Session } from '../../api';
import { findChapter, getChapterTopic } from '../../catalog/chapters';
import { levelDetails } from '../../catalog/labels';
import type { Action, IconName } from '../../components';
import { findNextLevel } from '../../domain/levels';
import type { ScoreBand } from '../../domain/results';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { startPractice } from '../../store/sessions/startThunks';

type NextStep = Action & { icon: IconName; detail: string };

/**
 * What the child can do with the session's weakest chapter: `advice` suits the score, and
 * `practiceStep` repeats the chapter. `chapterIds` are in order of accuracy, best first.
 */
export function useNextSteps(
  session: Session,
  band: ScoreBand,
  chapterIds: string[],
): { advice: NextStep[]; practiceStep?: NextStep } {
  const navigation = useNavigation();
  const { launchSession } = useSessionLauncher();
  const chapterId = chapterIds.filter(findChapter).at(-1);
  if (chapterId === undefined) {
    return { advice: [] };
  }

  const createStarter = (level?: PracticeLevel) => () =>
    launchSession(startPractice(session.childId, chapterId, level));
  const detail = getChapterTopic(chapterId);
  const advice: NextStep[] = [];
  if (band === 'low') {
    advice.push({
      icon: 'book-open-page-variant-outline',
      label: 'Read the notes',
      detail,
      onPress: () => navigation.navigate('Chapter', { chapterId }),
    });
  }
  const nextLevel = findNextLevel(session.level, band);
  if (nextLevel) {
    const { label, summary } = levelDetails[nextLevel];
    advice.push({
      icon: band === 'low' ? 'weather-sunset-up' : 'stairs-up',
      label: band === 'low' ? `Try a ${label}` : `Step up to ${label}`,
      detail: summary,
      onPress: createStarter(nextLevel),
    });
  }
  return {
    advice,
    practiceStep: {
      icon: 'pencil-outline',
      label:
        chapterIds.length > 1
          ? 'Practise my weakest chapter'
          : 'Practise again',
      detail,
      onPress: createStarter(session.level ?? undefined),
    },
  };
}
