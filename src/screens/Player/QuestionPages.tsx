import { Activity } from 'react';

import type { Question } from '../../api';
import { findAttempt, listSlotQuestions } from '../../domain/results';
import type { LocalSession } from '../../store/sessions/localSession';
import { QuestionView } from './QuestionView';

type QuestionPagesProps = { session: LocalSession; currentQuestion: Question };

/**
 * Shows the current question. React renders the next one hidden and at low priority, so that Next only reveals it.
 * A checked question is not kept hidden, since it would resume the animation of its verdict.
 */
export function QuestionPages({
  session,
  currentQuestion,
}: QuestionPagesProps) {
  const nextQuestion = listSlotQuestions(session)[session.currentIndex + 1];
  const questions =
    nextQuestion && !findAttempt(session, nextQuestion.id)
      ? [currentQuestion, nextQuestion]
      : [currentQuestion];
  return questions.map(question => {
    const isCurrent = question === currentQuestion;
    return (
      <Activity key={question.id} mode={isCurrent ? 'visible' : 'hidden'}>
        <QuestionView
          session={session}
          question={question}
          isCurrent={isCurrent}
        />
      </Activity>
    );
  });
}
