import { describeChapter, type Chapter } from '../../catalog/chapters';
import { statusDetails } from '../../catalog/labels';
import {
  Button,
  Footer,
  Icon,
  ListRow,
  SearchModal,
  useChapterSearch,
} from '../../components';
import { useProgress } from '../../hooks/useProgress';
import { findChapterProgress } from '../../domain/progress';
import { formatCount } from '../../utils/text';

type ChapterPickerProps = {
  selectedIds: string[];
  onToggle: (chapterId: string) => void;
  onClose: () => void;
};

export function ChapterPicker({
  selectedIds,
  onToggle,
  onClose,
}: ChapterPickerProps) {
  const progress = useProgress();
  const search = useChapterSearch(renderRow);

  function renderRow(chapter: Chapter) {
    const isSelected = selectedIds.includes(chapter.id);
    const status =
      statusDetails[
        findChapterProgress(progress, chapter.id)?.status ?? 'not_started'
      ];
    return (
      <ListRow
        key={chapter.id}
        role="checkbox"
        aria-checked={isSelected}
        isRepeatable
        leading={
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={isSelected ? 'primaryFill' : 'iconMuted'}
          />
        }
        title={chapter.title}
        subtitle={`${status.label} · ${describeChapter(chapter)}`}
        trailing={null}
        onPress={() => onToggle(chapter.id)}
      />
    );
  }

  return (
    <SearchModal
      title="Choose chapters"
      {...search}
      onClose={onClose}
      footer={
        <Footer>
          <Button
            isFlexible
            label={
              selectedIds.length === 0
                ? 'Done'
                : `Done · ${formatCount(selectedIds.length, 'chapter')}`
            }
            onPress={onClose}
          />
        </Footer>
      }
    />
  );
}
