import { Activity, useState } from 'react';
import { useTheme } from 'styled-components/native';

import type { Question } from '../../api';
import { findAttempt, listSlotQuestions } from '../../domain/results';
import type { LocalSession } from '../../store/sessions/localSession';
import { QuestionView } from './QuestionView';

type QuestionPagesProps = { session: LocalSession; currentQuestion: Question };

/** The next question, if it can be kept hidden. A checked one would resume the animation of its verdict. */
function usePrerenderedQuestion(session: LocalSession): Question | undefined {
  // React 19.2 does not pass a context change to a hidden Activity, which would keep the old colours.
  const theme = useTheme();
  const [initialTheme] = useState(theme);
  const question = listSlotQuestions(session)[session.currentIndex + 1];
  return theme === initialTheme &&
    question &&
    !findAttempt(session, question.id)
    ? question
    : undefined;
}

/** Shows the current question. React renders the next one hidden and at low priority, so that Next only reveals it. */
export function QuestionPages({
  session,
  currentQuestion,
}: QuestionPagesProps) {
  const nextQuestion = usePrerenderedQuestion(session);
  const questions = nextQuestion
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
