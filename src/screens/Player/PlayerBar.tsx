import {
  AppText,
  Column,
  CorrectRunPill,
  Deferred,
  ProgressBar,
  ReportQuestionButton,
  Row,
  TopBar,
} from '../../components';
import type { Question } from '../../api';
import { formatSessionKind } from '../../domain/sessionLabels';
import type { LocalSession } from '../../store/sessions/localSession';
import { TestTimer } from './TestTimer';

type PlayerBarProps = {
  session: LocalSession;
  question: Question | undefined;
  onTimeUp: () => void;
};

export function PlayerBar({ session, question, onTimeUp }: PlayerBarProps) {
  const number = session.currentIndex + 1;
  const progress = (
    <Row $gap={12}>
      <Column $grow>
        <Deferred>
          <ProgressBar
            label="Questions"
            fraction={number / session.count}
            trackColor="primaryTint"
          />
        </Deferred>
      </Column>
      <CorrectRunPill session={session} />
      <AppText isBold>{`${number}/${session.count}`}</AppText>
    </Row>
  );
  return (
    <TopBar
      leading="close"
      {...(session.status === 'active'
        ? { center: progress }
        : { title: formatSessionKind(session) })}
      trailing={
        <>
          {session.deadlineAt !== null && (
            <TestTimer deadlineAt={session.deadlineAt} onTimeUp={onTimeUp} />
          )}
          {question && !session.timed && (
            <Deferred>
              <ReportQuestionButton questionId={question.id} />
            </Deferred>
          )}
        </>
      }
    />
  );
}
