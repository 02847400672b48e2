import {
  AppText,
  BottomSheet,
  Button,
  Caption,
  Column,
  Footer,
  Icon,
  Row,
} from '../../components';
import { countUndelivered } from '../../domain/results';
import { formatMarksEach, listSectionRanges } from '../../domain/sections';
import { formatSessionNoun } from '../../domain/sessionLabels';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import {
  countAnswered,
  countMarked,
  type LocalSession,
} from '../../store/sessions/localSession';
import { formatMinutesAndSeconds } from '../../utils/durations';
import { QuestionGrid } from './QuestionGrid';

function TimeLeft({ deadlineAt }: { deadlineAt: number }) {
  return (
    <Row $gap={4}>
      <Icon name="timer-outline" size={16} color="textSecondary" />
      <Caption>
        {formatMinutesAndSeconds(useSecondsUntil(deadlineAt))} left
      </Caption>
    </Row>
  );
}

function Legend({ session }: { session: LocalSession }) {
  return (
    <Row $gap={8} $wrap>
      <Row $gap={4}>
        <Icon name="square-rounded" size={16} color="primary" />
        <Caption>
          {countAnswered(session)} of {session.questions.length} answered
        </Caption>
      </Row>
      <Row $gap={4}>
        <Icon name="bookmark" size={16} color="warningFill" />
        <Caption>{countMarked(session)} marked</Caption>
      </Row>
      {session.deadlineAt !== null && (
        <TimeLeft deadlineAt={session.deadlineAt} />
      )}
    </Row>
  );
}

type QuestionNavigatorProps = {
  session: LocalSession;
  onOpenQuestion: (index: number) => void;
  onSubmit: () => void;
  onClose: () => void;
};

export function QuestionNavigator({
  session,
  onOpenQuestion,
  onSubmit,
  onClose,
}: QuestionNavigatorProps) {
  const sections = listSectionRanges(session.sections);
  const undeliveredCount = countUndelivered(session);
  const gridProps = { session, onOpenQuestion };
  const footer = (
    <Footer>
      <Button
        isFlexible
        variant="outline"
        label={`Submit ${formatSessionNoun(session)}`}
        onPress={onSubmit}
      />
      <Button isFlexible label="Keep going" onPress={onClose} />
    </Footer>
  );

  return (
    <BottomSheet
      title={session.mock ? 'Your paper' : 'All questions'}
      footer={footer}
      onClose={onClose}
    >
      <Legend session={session} />
      {sections.length === 0 && (
        <QuestionGrid
          {...gridProps}
          startIndex={0}
          endIndex={session.slots.length}
        />
      )}
      {sections.map(section => (
        <Column
          key={section.name}
          role="group"
          aria-label={section.name}
          $gap={4}
        >
          <Row $gap={12}>
            <Column $grow>
              <AppText role="heading" isBold>
                {section.name}
              </AppText>
            </Column>
            <Caption>{formatMarksEach(section)}</Caption>
          </Row>
          <QuestionGrid
            {...gridProps}
            startIndex={section.startIndex}
            endIndex={section.endIndex}
          />
        </Column>
      ))}
      {undeliveredCount > 0 && (
        <Caption isCentered>{undeliveredCount} more still to arrive.</Caption>
      )}
    </BottomSheet>
  );
}
