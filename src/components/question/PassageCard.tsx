import { useState } from 'react';
import styled from 'styled-components/native';

import { containsDevanagari } from '../../utils/text';
import { RichText } from '../markdown/RichText';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/layout';
import { TouchableRow } from '../ui/Touchable';

type PassageCardProps = { passage: string; isInitiallyOpen: boolean };

/** The passage of a set of questions. A tap on its heading opens or closes it. */
export function PassageCard({ passage, isInitiallyOpen }: PassageCardProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <ListCard>
      <Column>
        <TouchableRow
          $gap={8}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        >
          <Icon name="book-open-page-variant-outline" color="primaryText" />
          <Column $grow>
            <AppText isBold color="primaryText">
              {containsDevanagari(passage) ? 'गद्यांश पढ़िए' : 'Read the passage'}
            </AppText>
          </Column>
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            color="primaryText"
          />
        </TouchableRow>
        {isOpen && (
          <Body>
            <RichText kind="reading" markdown={passage} />
          </Body>
        )}
      </Column>
    </ListCard>
  );
}

const Body = styled.View`
  padding-bottom: 12px;
`;
