import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { subjectDetails, SUBJECTS } from '../../catalog/subjects';
import {
  AppText,
  Row,
  SectionHeader,
  SubjectTile,
  Touchable,
} from '../../components';
import { SCREEN_GUTTER } from '../../theme';

/** Fits the longest label at the default font size. */
const MIN_COLUMN_WIDTH = 84;

export function SubjectShortcuts() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.floor(
    (width - 2 * SCREEN_GUTTER) / (MIN_COLUMN_WIDTH * fontScale),
  );
  return (
    <>
      <SectionHeader
        title="Subjects"
        action={{
          label: 'Search',
          onPress: () => navigation.navigate('ChapterSearch'),
        }}
      />
      <Row $wrap $align="flex-start">
        {SUBJECTS.map(subject => (
          <Shortcut
            key={subject}
            $widthPercent={Math.floor(100 / columnCount)}
            aria-label={subjectDetails[subject].name}
            onPress={() => navigation.navigate('Subject', { subject })}
          >
            <SubjectTile subject={subject} />
            <AppText variant="caption" isBold isCentered>
              {subjectDetails[subject].shortName}
            </AppText>
          </Shortcut>
        ))}
      </Row>
    </>
  );
}

const Shortcut = styled(Touchable)<{ $widthPercent: number }>`
  width: ${({ $widthPercent }) => $widthPercent}%;
  padding: 4px 0px 8px;
  align-items: center;
  gap: 4px;
`;
