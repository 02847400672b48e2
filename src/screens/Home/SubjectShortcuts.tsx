import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';

import { subjectDetails, SUBJECTS } from '../../catalog/subjects';
import {
  AppText,
  EdgeToEdgeRow,
  SectionHeader,
  SubjectTile,
  Touchable,
} from '../../components';

export function SubjectShortcuts() {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Subjects" />
      <EdgeToEdgeRow>
        {SUBJECTS.map(subject => (
          <Shortcut
            key={subject}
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

const Shortcut = styled(Touchable)`
  min-width: 58px;
  align-items: center;
  gap: 4px;
`;
