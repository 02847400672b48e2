import { useState } from 'react';

import { Button, Footer, IconButton, type ButtonProps } from '../../components';
import type { Question } from '../../api';
import { findAttempt } from '../../domain/results';
import { useAppDispatch } from '../../store/hooks';
import {
  getDraft,
  isTest,
  type LocalSession,
} from '../../store/sessions/localSession';
import { questionOpened } from '../../store/sessions/sessionsSlice';
import { durations } from '../../theme';
import { QuestionNavigator } from './QuestionNavigator';

type PlayerFooterProps = {
  session: LocalSession;
  question: Question;
  onCheck: () => void;
  onFinish: () => void;
};

export function PlayerFooter({
  session,
  question,
  onCheck,
  onFinish,
}: PlayerFooterProps) {
  const dispatch = useAppDispatch();
  const [isNavigatorOpen, setIsNavigatorOpen] = useState(false);
  const { currentIndex } = session;

  function openQuestion(index: number) {
    setIsNavigatorOpen(false);
    dispatch(questionOpened({ sessionId: session.id, index }));
  }

  function finishFromNavigator() {
    setIsNavigatorOpen(false);
    // iOS does not present a modal while it is dismissing another.
    setTimeout(onFinish, durations.medium);
  }

  function getMainAction(): ButtonProps {
    const needsAnswer = !session.timed && !findAttempt(session, question.id);
    if (needsAnswer && getDraft(session, question.id).chosenIndex !== null) {
      return { label: 'Check', onPress: onCheck };
    }
    const variant = needsAnswer ? 'tonal' : 'primary';
    if (currentIndex === session.slots.length - 1) {
      return {
        variant,
        label: isTest(session) ? 'Submit' : 'Finish',
        onPress: onFinish,
      };
    }
    return {
      variant,
      label: needsAnswer ? 'Skip' : 'Next',
      onPress: () => openQuestion(currentIndex + 1),
    };
  }

  return (
    <Footer>
      <Button
        isFlexible
        variant="outline"
        label="Previous"
        isDisabled={currentIndex === 0}
        onPress={() => openQuestion(currentIndex - 1)}
      />
      {isTest(session) && (
        <IconButton
          icon="view-grid-outline"
          label="All questions"
          size={52}
          color="primaryText"
          fill="primarySurface"
          onPress={() => setIsNavigatorOpen(true)}
        />
      )}
      <Button isFlexible {...getMainAction()} />
      {isNavigatorOpen && (
        <QuestionNavigator
          session={session}
          onOpenQuestion={openQuestion}
          onSubmit={finishFromNavigator}
          onClose={() => setIsNavigatorOpen(false)}
        />
      )}
    </Footer>
  );
}
