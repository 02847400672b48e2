import { useFormik } from 'formik';

import type { ClassLevel } from '../../api';
import { rules } from '../../catalog/rules';
import {
  Banner,
  Button,
  Card,
  Column,
  Footer,
  InlineError,
  ListCard,
  Screen,
  ScrollContent,
  SecondTimerDialog,
  SegmentedControl,
  SwitchRow,
  TopBar,
} from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import type { TestChoices } from '../../store/children/childLocalStateSlice';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';
import { startTest } from '../../store/sessions/startThunks';
import { toMinutes } from '../../utils/durations';
import { OFFLINE_MESSAGE } from '../../api/errors';
import { findChapter, listOfferedClasses } from '../../catalog/chapters';
import { createFormikValidator, describeFirstError } from '../../utils/forms';
import { ChaptersCard } from './ChaptersCard';
import { MixCard } from './MixCard';
import { testSchema } from './testSchema';

const { testQuestionCounts, defaultMix } = rules.session;

const DEFAULT_CHOICES: TestChoices = {
  chapterIds: [],
  count: Math.min(...testQuestionCounts),
  mix: defaultMix,
  timed: true,
};

const COUNT_CHOICES = testQuestionCounts.map(value => ({
  value,
  label: `${value} questions`,
}));

/** The last test's chapters can be of a class that the child has since left. */
function keepOfferedChapters(
  choices: TestChoices,
  classLevel: ClassLevel,
): TestChoices {
  const offeredClasses = listOfferedClasses(classLevel);
  const chapterIds = choices.chapterIds.filter(chapterId =>
    offeredClasses.some(level => level === findChapter(chapterId)?.classLevel),
  );
  return { ...choices, chapterIds };
}

export function TestBuilderScreen() {
  const { launchSession, confirmation } = useSessionLauncher();
  const child = useActiveChild();
  const isOnline = useAppSelector(selectIsOnline);
  const lastChoices = useAppSelector(
    state => state.childLocalState[child.id]?.testChoices,
  );

  const form = useFormik({
    initialValues: keepOfferedChapters(
      lastChoices ?? DEFAULT_CHOICES,
      child.classLevel,
    ),
    validate: createFormikValidator(testSchema),
    onSubmit: async choices =>
      launchSession(startTest(child.id, choices), {
        startsTimer: choices.timed,
      }),
  });
  const { chapterIds, count, mix, timed } = form.values;
  // `createFormikValidator` reports one message per top-level field, where Formik's type expects nested errors.
  const errors = form.errors as Partial<Record<keyof TestChoices, string>>;

  return (
    <Screen>
      <TopBar title="Build a test" />
      <ScrollContent>
        {!isOnline && (
          <Banner tone="warning" icon="wifi-off" message={OFFLINE_MESSAGE} />
        )}
        <ChaptersCard
          chapterIds={chapterIds}
          error={
            form.submitCount > 0 || chapterIds.length > 0
              ? errors.chapterIds
              : undefined
          }
          onChange={value => form.setFieldValue('chapterIds', value)}
        />
        <Card>
          <SegmentedControl
            label="Number of questions"
            choices={COUNT_CHOICES}
            value={count}
            onChange={value => form.setFieldValue('count', value)}
          />
        </Card>
        <MixCard
          mix={mix}
          onChange={value => form.setFieldValue('mix', value)}
        />
        <ListCard>
          <SwitchRow
            icon="timer-outline"
            title="Timed"
            subtitle={
              timed
                ? `${toMinutes(count * rules.session.secondsPerTimedQuestion)} minutes · answers at the end`
                : 'No timer · answers as you go'
            }
            isOn={timed}
            onChange={value => form.setFieldValue('timed', value)}
          />
        </ListCard>
      </ScrollContent>
      <Footer>
        <Column $grow $gap={8}>
          <InlineError message={describeFirstError(form)} />
          <Button
            label="Start test"
            isDisabled={!isOnline}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </Column>
      </Footer>
      {confirmation && <SecondTimerDialog {...confirmation} />}
    </Screen>
  );
}
