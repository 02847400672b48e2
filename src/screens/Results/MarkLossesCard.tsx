import type { Session } from '../../api';
import {
  findChapter,
  findTopicName,
  getChapterTopic,
} from '../../catalog/chapters';
import { IconTile, ListCard, ListRow, SubjectTile } from '../../components';
import {
  HURRY_LIMIT_SEC,
  listMarkLosses,
  type MarkLoss,
} from '../../domain/marks';
import { tones } from '../../theme';
import { formatCount } from '../../utils/text';
import { useOpenReview } from './useOpenReview';

function describeLoss(loss: MarkLoss) {
  const marks = formatCount(loss.marks, 'mark');
  const questions = formatCount(loss.items.length, 'question');
  switch (loss.cause) {
    case 'chapter': {
      const subject = findChapter(loss.chapterId)?.subject;
      const topicName = findTopicName(loss.chapterId, loss.mainTopicId);
      return {
        leading: subject ? (
          <SubjectTile subject={subject} />
        ) : (
          <IconTile icon="book-outline" />
        ),
        title: getChapterTopic(loss.chapterId),
        subtitle: `${marks} · ${topicName ?? questions}`,
      };
    }
    case 'otherChapters':
      return {
        leading: <IconTile icon="bookshelf" tone={tones.neutral} />,
        title: 'Other chapters',
        subtitle: `${marks} · ${questions}`,
      };
    case 'hurry':
      return {
        leading: <IconTile icon="run-fast" tone={tones.warning} />,
        title: 'Answered in a hurry',
        subtitle: `${marks} · ${loss.items.length} wrong in under ${HURRY_LIMIT_SEC} seconds`,
      };
    case 'blank':
      return {
        leading: <IconTile icon="timer-sand-empty" tone={tones.danger} />,
        title: 'Left blank',
        subtitle: `${marks} · ${questions}`,
      };
  }
}

/** Renders nothing for full marks. */
export function MarkLossesCard({ session }: { session: Session }) {
  const openReview = useOpenReview(session.id);
  const losses = listMarkLosses(session);
  const lostMarks = losses.reduce((total, { marks }) => total + marks, 0);
  if (losses.length === 0) {
    return null;
  }
  return (
    <ListCard title={`Where ${formatCount(lostMarks, 'mark')} went`}>
      {losses.map(loss => (
        <ListRow
          key={loss.items[0]?.number}
          {...describeLoss(loss)}
          subtitleLineCount={2}
          onPress={() => openReview(loss.items)}
        />
      ))}
    </ListCard>
  );
}
