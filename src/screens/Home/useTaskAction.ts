import { useNavigation } from '@react-navigation/native';

import type { ButtonProps } from '../../components';
import {
  isOpened,
  toPlanChapter,
  type PlanInput,
} from '../../domain/plan/planState';
import { useRevisionSchedule } from '../../hooks/useRevisionSchedule';
import { useStartPractice } from '../../hooks/useStartPractice';
import { useAppDispatch } from '../../store/hooks';
import { startRevision } from '../../store/sessions/startThunks';
import type { PlanItem } from './useDayPlan';

/** Returns a function that gives the button which starts a task. */
export function useTaskAction({ child, progress }: PlanInput) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const startPractice = useStartPractice();
  const schedule = useRevisionSchedule();

  function openRevision(questionCount: number) {
    const questions = (schedule?.dueItems ?? [])
      .slice(0, questionCount)
      .map(({ question }) => question);
    navigation.navigate('Player', {
      sessionId: dispatch(startRevision(child.id, questions)),
    });
  }

  return ({ task, doneFraction }: PlanItem): ButtonProps => {
    if (task.kind === 'revision') {
      return {
        icon: 'autorenew',
        label: 'Revise now',
        onPress: () =>
          openRevision(Math.round(task.questionCount * (1 - doneFraction))),
      };
    }
    if (task.kind === 'mock') {
      const { olympiadId } = task;
      return {
        icon: 'timer-outline',
        label: 'Sit the mock paper',
        onPress: () => navigation.navigate('MockStart', { olympiadId }),
      };
    }
    const { chapterId } = task;
    if (
      task.kind === 'notes' ||
      !isOpened(toPlanChapter(chapterId, progress))
    ) {
      return {
        icon: 'book-open-variant',
        label: 'Start this chapter',
        onPress: () => navigation.navigate('Chapter', { chapterId }),
      };
    }
    return {
      icon: 'play',
      label: 'Continue practice',
      onPress: () => startPractice(chapterId),
    };
  };
}
