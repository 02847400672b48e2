import {
  createContext,
  use,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';

const DOUBLE_TAP_WINDOW_MS = 300;
/** The maximum distance between the two taps, in points. */
const DOUBLE_TAP_RADIUS = 32;

type Tap = {
  controlId: string;
  isRepeatable: boolean;
  /** The event's own time in milliseconds, which a busy JavaScript thread does not delay. */
  timeStamp: number;
  pageX: number;
  pageY: number;
};

function isDoubleTap(first: Tap, second: Tap): boolean {
  if (Math.abs(second.timeStamp - first.timeStamp) > DOUBLE_TAP_WINDOW_MS) {
    return false;
  }
  if (second.controlId === first.controlId) {
    return !second.isRepeatable;
  }
  const distance = Math.hypot(
    second.pageX - first.pageX,
    second.pageY - first.pageY,
  );
  return distance <= DOUBLE_TAP_RADIUS;
}

const LastTapContext = createContext<RefObject<Tap | null>>({ current: null });

/** One for the whole app: the second tap often lands on a screen or dialog that the first opened. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  return <LastTapContext value={useRef(null)}>{children}</LastTapContext>;
}

/** The returned function records `tap` and returns true, unless it is the second half of a double tap. */
export function useTapFilter() {
  const lastTap = use(LastTapContext);
  return function acceptTap(tap: Tap): boolean {
    if (lastTap.current && isDoubleTap(lastTap.current, tap)) {
      return false;
    }
    lastTap.current = tap;
    return true;
  };
}
