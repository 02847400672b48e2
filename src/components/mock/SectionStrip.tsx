import styled from 'styled-components/native';

import type { Section } from '../../api';
import { findSection } from '../../domain/sections';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SCREEN_GUTTER, tones } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/layout';
import { Pill } from '../ui/Pill';

type SectionStripProps = { sections: Section[]; slotIndex: number };

/** Names the section of a slot, and its marks. Renders nothing in a session without sections. */
export function SectionStrip({ sections, slotIndex }: SectionStripProps) {
  const section = findSection(sections, slotIndex);
  useAnnouncement(section?.name);
  if (!section) {
    return null;
  }
  const { name, marksPerQuestion } = section;
  const isWorthMore = sections.some(
    other => other.marksPerQuestion < marksPerQuestion,
  );
  return (
    <Strip $gap={8}>
      <Column $grow>
        <AppText role="heading" variant="label" numberOfLines={2}>
          {name}
        </AppText>
      </Column>
      <Pill
        label={formatCount(marksPerQuestion, 'mark')}
        icon={isWorthMore ? 'star' : undefined}
        tone={isWorthMore ? tones.warning : tones.primary}
      />
    </Strip>
  );
}

const Strip = styled(Row)`
  padding: 0px ${SCREEN_GUTTER}px 8px ${SCREEN_GUTTER + 4}px;
`;
