import { useNavigation } from '@react-navigation/native';

import type { Child } from '../../api';
import { getOlympiad } from '../../catalog/olympiads';
import {
  GroupLabel,
  IconTile,
  ListCard,
  ListRow,
  SubjectTile,
} from '../../components';
import { canAddExam, getExamName } from '../../domain/exams';
import { formatDate } from '../../utils/dates';

export function OtherExamList({ child }: { child: Child }) {
  const navigation = useNavigation();
  const openExam = (olympiadId?: string) =>
    navigation.navigate('ExamForm', { childId: child.id, olympiadId });
  return (
    <>
      <GroupLabel title="Other exams" />
      <ListCard>
        {child.otherExams.map(exam => (
          <ListRow
            key={exam.olympiadId}
            leading={
              <SubjectTile subject={getOlympiad(exam.olympiadId).subject} />
            }
            title={getExamName(exam)}
            subtitle={formatDate(exam.examDate, 'full')}
            onPress={() => openExam(exam.olympiadId)}
          />
        ))}
        {canAddExam(child) && (
          <ListRow
            leading={<IconTile icon="plus" />}
            title="Add an exam"
            titleColor="primaryText"
            onPress={() => openExam()}
          />
        )}
      </ListCard>
    </>
  );
}
