import { CLASS_LEVELS } from '../../catalog/rules';
import {
  Avatar,
  Card,
  Column,
  ExamDateField,
  Field,
  OlympiadField,
  SegmentedControl,
  TextBox,
} from '../../components';
import type { ChildForm } from './useChildForm';

const CLASS_CHOICES = CLASS_LEVELS.map(value => ({
  value,
  label: `Class ${value}`,
}));

export function ChildFields({
  form,
  childId,
}: {
  form: ChildForm;
  childId: string;
}) {
  const { name, classLevel, targetOlympiadId, examDate } = form.values;
  const errors = form.submitCount > 0 ? form.errors : {};
  return (
    <Card gap={16}>
      <Column $align="center">
        <Avatar isLarge name={name} childId={childId} />
      </Column>
      <Field label="Name" error={errors.name}>
        <TextBox
          aria-label="Name"
          placeholder="First name or nickname"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          hasError={errors.name !== undefined}
          value={name}
          onChangeText={form.handleChange('name')}
        />
      </Field>
      <Field label="Class" error={errors.classLevel}>
        <SegmentedControl
          label="Class"
          choices={CLASS_CHOICES}
          value={classLevel}
          onChange={value => form.setFieldValue('classLevel', value)}
        />
      </Field>
      <OlympiadField
        label="Target Olympiad"
        classLevel={classLevel}
        value={targetOlympiadId}
        error={errors.targetOlympiadId}
        onChange={value => form.setFieldValue('targetOlympiadId', value)}
      />
      <ExamDateField
        value={examDate}
        error={errors.examDate}
        onChange={value => form.setFieldValue('examDate', value)}
      />
    </Card>
  );
}
