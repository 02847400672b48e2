import { findChapter } from '../../catalog/chapters';
import { IconTile, ListRow, SubjectTile } from '../../components';
import type { PlanTask } from '../../domain/plan/tasks';
import { tones } from '../../theme';
import type { PlanItem } from './useDayPlan';

function TaskTile({ task }: { task: PlanTask }) {
  if (task.kind === 'revision') {
    return <IconTile icon="autorenew" tone={tones.warning} />;
  }
  if (task.kind === 'mock') {
    return (
      <IconTile icon="timer-outline" tone={{ text: 'ink', tint: 'accent' }} />
    );
  }
  const subject = findChapter(task.chapterId)?.subject ?? 'gk';
  return (
    <SubjectTile
      subject={subject}
      icon={task.kind === 'notes' ? 'book-open-variant' : undefined}
    />
  );
}

type TaskRowProps = {
  item: PlanItem;
  /** Replaces the reason while a session of the task is open. */
  sessionProgress: string | undefined;
  onPress: () => void;
};

export function TaskRow({ item, sessionProgress, onPress }: TaskRowProps) {
  const { task, doneFraction, result } = item;
  if (doneFraction === 1) {
    return (
      <ListRow
        leading={<IconTile icon="check-bold" tone={tones.success} />}
        title={task.title}
        titleColor="textSecondary"
        subtitle={`Done · ${result}`}
        // Notes count as read once opened, so they stay one tap away.
        onPress={task.kind === 'notes' ? onPress : undefined}
      />
    );
  }
  return (
    <ListRow
      leading={<TaskTile task={task} />}
      title={task.title}
      subtitle={
        result ?? sessionProgress ?? `${task.reason} · ${task.minutes}\u00A0min`
      }
      onPress={onPress}
    />
  );
}
