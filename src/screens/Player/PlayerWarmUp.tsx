import { Activity } from 'react';
import { View } from 'react-native';

import type { Question } from '../../api';
import { createLocalSession } from '../../store/sessions/localSession';
import { OpenSession } from './OpenSession';

const BLANK_QUESTION: Question = {
  id: '',
  chapterId: '',
  source: 'seed',
  topicId: null,
  templateId: null,
  difficulty: 'easy',
  format: 'direct',
  passage: null,
  stem: '?',
  figure: null,
  options: ['', '', '', ''],
  optionFigures: null,
  correctIndex: 0,
  solution: '',
  solutionFigure: null,
  commonMistakes: [],
  mistakeOptionIndexes: [],
};

function BlankSession() {
  const session = createLocalSession(
    { id: '', childId: '', startedAt: '', kind: 'revision', questionIds: [] },
    [BLANK_QUESTION],
  );
  return (
    <View aria-hidden>
      <OpenSession session={session} />
    </View>
  );
}

/**
 * Pays the Player's one-time costs while the app is idle: its modules, its styles and the Markdown parsers.
 * A hidden `Activity` renders at the lowest priority and runs no effect, so the blank session is never stored or sent.
 */
export function PlayerWarmUp() {
  return (
    <Activity mode="hidden">
      <BlankSession />
    </Activity>
  );
}
