import styled from 'styled-components/native';

import type { Session } from '../../api';
import { Button, Footer, type Action } from '../../components';
import { countWrongAnswers, listReviewItems } from '../../domain/results';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { startMistakes } from '../../store/sessions/startThunks';
import { useOpenReview } from './useOpenReview';

type ResultsFooterProps = {
  session: Session;
  /** The main action of a session without a wrong answer. */
  fallbackAction?: Action;
};

export function ResultsFooter({ session, fallbackAction }: ResultsFooterProps) {
  const { launchSession } = useSessionLauncher();
  const openReview = useOpenReview(session.id);
  const items = listReviewItems(session);
  const mainAction =
    countWrongAnswers(items) > 0
      ? {
          label: 'Fix my mistakes',
          onPress: () =>
            launchSession(startMistakes(session.childId, [session.id])),
        }
      : fallbackAction;
  return (
    <Footer>
      <ReviewArea>
        <Button
          variant="outline"
          label="Review"
          onPress={() => openReview(items)}
        />
      </ReviewArea>
      {mainAction && (
        <MainArea>
          <Button label={mainAction.label} onPress={mainAction.onPress} />
        </MainArea>
      )}
    </Footer>
  );
}

const ReviewArea = styled.View`
  flex: 3;
`;

const MainArea = styled.View`
  flex: 5;
`;
