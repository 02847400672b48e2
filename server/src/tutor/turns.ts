/**
 * - `hint`: written before the child answered.
 * - `explanation`: the opening reply after the child answered.
 * - `discussion`: a follow-up after the child answered, and its reply.
 * - `safety`: a message that got a fixed reply with the helpline, and that reply.
 */
type TurnKind = 'hint' | 'explanation' | 'discussion' | 'safety';

export interface Turn {
  id: string;
  role: 'student' | 'tutor';
  kind: TurnKind;
  text: string;
  at: Date;
}

/** A question that comes back for revision must not show its earlier explanation. */
export function listVisibleTurns(turns: Turn[], isAnswered: boolean): Turn[] {
  if (isAnswered) {
    return turns;
  }
  const lastAnsweredIndex = turns.findLastIndex(
    ({ kind }) => kind === 'explanation' || kind === 'discussion',
  );
  return turns.slice(lastAnsweredIndex + 1);
}

/** Safety turns are left out, because a provider may refuse any prompt that holds them. */
export function listPromptTurns(turns: Turn[], isAnswered: boolean): Turn[] {
  return listVisibleTurns(turns, isAnswered).filter(
    ({ kind }) => kind !== 'safety',
  );
}

/** Whether the thread already opens with the hint or the explanation that is due. */
export function hasOpeningReply(turns: Turn[], isAnswered: boolean): boolean {
  const latest = listVisibleTurns(turns, isAnswered).findLast(
    ({ kind }) => kind === 'hint' || kind === 'explanation',
  );
  return latest?.kind === (isAnswered ? 'explanation' : 'hint');
}

export function countFollowUps(turns: Turn[]): number {
  return turns.filter(
    ({ role, kind }) => role === 'student' && kind !== 'safety',
  ).length;
}
