import { useNavigation } from '@react-navigation/native';

import { useAppDispatch } from '../store/hooks';
import { startMistakes } from '../store/sessions/startThunks';
import { useActiveChild } from './useActiveChild';

/** Returns a function that opens the Player on new questions like those that the sessions got wrong. */
export function useStartMistakes() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const child = useActiveChild();
  return (sourceSessionIds: string[]) =>
    navigation.navigate('Player', {
      sessionId: dispatch(startMistakes(child.id, sourceSessionIds)),
    });
}
