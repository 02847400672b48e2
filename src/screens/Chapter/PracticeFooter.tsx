import { useState } from 'react';

import type { ChapterProgress, PracticeLevel } from '../../api';
import { levelDetails } from '../../catalog/labels';
import { Button, Column, Footer, SegmentedControl } from '../../components';
import { PRACTICE_LEVELS, suggestLevel } from '../../domain/levels';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useSelectorWhileFocused } from '../../hooks/useSelectorWhileFocused';
import { useStartPractice } from '../../hooks/useStartPractice';
import { selectOpenPractice } from '../../store/sessions/sessionSelectors';

type PracticeFooterProps = {
  chapterId: string;
  chapterProgress: ChapterProgress | undefined;
};

export function PracticeFooter({
  chapterId,
  chapterProgress,
}: PracticeFooterProps) {
  const { id: childId } = useActiveChild();
  const startPractice = useStartPractice();
  const [chosenLevel, setChosenLevel] = useState<PracticeLevel>();
  const unfinishedLevel = useSelectorWhileFocused(state => {
    const practice = selectOpenPractice(state, childId, chapterId);
    return practice?.status === 'active' ? practice.level : null;
  });
  const suggestedLevel = suggestLevel(chapterProgress);
  const level = chosenLevel ?? unfinishedLevel ?? suggestedLevel;

  function getCaption(value: PracticeLevel): string {
    if (value === unfinishedLevel) {
      return 'Unfinished';
    }
    return value === suggestedLevel ? 'Suggested' : levelDetails[value].hint;
  }

  function openPractice() {
    setChosenLevel(undefined);
    startPractice(chapterId, level);
  }

  return (
    <Footer>
      <Column $grow $gap={8}>
        <SegmentedControl
          label="Practice level"
          choices={PRACTICE_LEVELS.map(value => ({
            value,
            label: levelDetails[value].label,
            caption: getCaption(value),
          }))}
          value={level}
          onChange={setChosenLevel}
        />
        <Button
          label={
            level === unfinishedLevel
              ? 'Continue practice'
              : 'Practise this chapter'
          }
          onPress={openPractice}
        />
      </Column>
    </Footer>
  );
}
