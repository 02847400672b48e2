import type { MockPaper } from '../../api';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';
import { selectOpenMock } from '../../store/sessions/sessionSelectors';
import { startMock } from '../../store/sessions/startThunks';

/** Starts a mock of `paper`, or continues the one that is on the device. */
export function useStartMock(paper: MockPaper) {
  const { id: childId } = useActiveChild();
  const isOnline = useAppSelector(selectIsOnline);
  const isResuming = useAppSelector(
    state => selectOpenMock(state, childId, paper)?.status === 'active',
  );
  const { launchSession, confirmation } = useSessionLauncher();
  return {
    isResuming,
    needsNetwork: !isOnline && !isResuming,
    confirmation,
    requestStart: () =>
      launchSession(startMock(childId, paper), { startsTimer: !isResuming }),
  };
}
