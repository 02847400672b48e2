import { useNavigation } from '@react-navigation/native';

import type { PracticeLevel } from '../api';
import { useAppDispatch } from '../store/hooks';
import { startPractice } from '../store/sessions/startThunks';
import { useActiveChild } from './useActiveChild';

/** Returns a function that opens the Player on a chapter's practice. See `startPractice` for `level`. */
export function useStartPractice() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const child = useActiveChild();
  return (chapterId: string, level?: PracticeLevel) =>
    navigation.navigate('Player', {
      sessionId: dispatch(startPractice(child.id, chapterId, level)),
    });
}
