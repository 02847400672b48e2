import { useState } from 'react';

import {
  formatChapterNumber,
  listChapters,
  listOfferedClasses,
  type Chapter,
} from '../../catalog/chapters';
import { statusDetails } from '../../catalog/labels';
import { getOlympiad } from '../../catalog/olympiads';
import { subjectDetails, SUBJECTS } from '../../catalog/subjects';
import {
  Button,
  EMPTY_FILTER,
  Footer,
  Icon,
  ListRow,
  SearchModal,
} from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useProgress } from '../../hooks/useProgress';
import { findChapterProgress } from '../../domain/progress';
import { formatCount, matchesSearch } from '../../utils/text';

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
  const child = useActiveChild();
  const progress = useProgress().currentData;
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const subjects = [
    ...new Set([
      ...getOlympiad(child.targetOlympiadId).coveredSubjects,
      ...SUBJECTS,
    ]),
  ];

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
        subtitle={`${chapter.skillFocus ?? formatChapterNumber(chapter)} · ${status.label}`}
        trailing={null}
        onPress={() => onToggle(chapter.id)}
      />
    );
  }

  const groups = listOfferedClasses(child.classLevel).flatMap(classLevel =>
    (filter.subject === null ? subjects : [filter.subject]).map(subject => ({
      title: `${subjectDetails[subject].name} · Class ${classLevel}`,
      rows: listChapters(classLevel, subject)
        .filter(({ title, skillFocus, topics }) =>
          matchesSearch(filter.query, [
            title,
            skillFocus,
            subjectDetails[subject].name,
            ...topics.map(topic => topic.name),
          ]),
        )
        .map(renderRow),
    })),
  );

  return (
    <SearchModal
      title="Choose chapters"
      placeholder="Search chapters and topics"
      subjects={subjects}
      filter={filter}
      onFilterChange={setFilter}
      groups={groups}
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
