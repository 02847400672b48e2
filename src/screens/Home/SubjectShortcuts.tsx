import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { subjectDetails, SUBJECTS } from '../../catalog/subjects';
import {
  AppText,
  EdgeToEdgeRow,
  SectionHeader,
  SubjectTile,
  Touchable,
} from '../../components';
import { SCREEN_GUTTER } from '../../theme';

const MIN_COLUMN_WIDTH = 70;

export function SubjectShortcuts() {
  const { width, fontScale } = useWindowDimensions();
  // Half a column shows at the edge, as a hint that the row scrolls.
  const rowWidth = width - SCREEN_GUTTER;
  const columnWidth =
    rowWidth / (Math.floor(rowWidth / (MIN_COLUMN_WIDTH * fontScale)) + 0.5);
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title="Subjects"
        action={{
          label: 'Search',
          onPress: () => navigation.navigate('ChapterSearch'),
        }}
      />
      <EdgeToEdgeRow>
        {SUBJECTS.map(subject => (
          <Shortcut
            key={subject}
            $width={columnWidth}
            aria-label={subjectDetails[subject].name}
            onPress={() => navigation.navigate('Subject', { subject })}
          >
            <SubjectTile subject={subject} />
            <AppText variant="caption" isBold>
              {subjectDetails[subject].shortName}
            </AppText>
          </Shortcut>
        ))}
      </EdgeToEdgeRow>
    </>
  );
}

const Shortcut = styled(Touchable)<{ $width: number }>`
  width: ${({ $width }) => $width}px;
  margin: 0px -4px;
  align-items: center;
  gap: 4px;
`;
