import { useState } from 'react';
import styled from 'styled-components/native';

import { getChapter } from '../../catalog/chapters';
import {
  AppText,
  Button,
  Card,
  Chip,
  Icon,
  InlineError,
  Row,
  TextLink,
} from '../../components';
import { ChapterPicker } from './ChapterPicker';

type ChaptersCardProps = {
  chapterIds: string[];
  error: string | undefined;
  onChange: (chapterIds: string[]) => void;
};

export function ChaptersCard({
  chapterIds,
  error,
  onChange,
}: ChaptersCardProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  function toggleChapter(chapterId: string) {
    onChange(
      chapterIds.includes(chapterId)
        ? chapterIds.filter(id => id !== chapterId)
        : [...chapterIds, chapterId],
    );
  }

  return (
    <Card>
      <Row $justify="space-between">
        <AppText role="heading" variant="label">
          Chapters
        </AppText>
        {chapterIds.length > 0 && (
          <TextLink label="Change" onPress={openPicker} />
        )}
      </Row>
      {chapterIds.length === 0 ? (
        <Button
          variant="tonal"
          icon="plus"
          label="Choose chapters"
          onPress={openPicker}
        />
      ) : (
        <Row $gap={8} $wrap>
          {chapterIds.map(getChapter).map(({ id, title }) => (
            <ChapterChip
              key={id}
              aria-label={`Remove ${title}`}
              $tint="primarySurface"
              onPress={() => toggleChapter(id)}
            >
              <AppText
                variant="caption"
                isBold
                color="primaryText"
                numberOfLines={1}
              >
                {title}
              </AppText>
              <Icon name="close" size={16} color="primaryText" />
            </ChapterChip>
          ))}
        </Row>
      )}
      <InlineError message={error} />
      {isPickerOpen && (
        <ChapterPicker
          selectedIds={chapterIds}
          onToggle={toggleChapter}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const ChapterChip = styled(Chip)`
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 0px 12px;
`;
