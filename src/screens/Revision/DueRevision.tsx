import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getChapterTopic } from '../../catalog/chapters';
import { rules } from '../../catalog/rules';
import { subjectDetails, SUBJECTS } from '../../catalog/subjects';
import {
  Button,
  ChipRow,
  FigureThumbnail,
  TabScreen,
  HeroText,
  ListCard,
  ListRow,
  SectionHeader,
  StemPreview,
  SubjectTile,
  SnapshotBanner,
} from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import type { RevisionItem, Subject } from '../../api';
import { useAppDispatch } from '../../store/hooks';
import { startRevision } from '../../store/sessions/startThunks';
import { getItemSubject, type RevisionSchedule } from '../../domain/revision';
import { formatCount } from '../../utils/text';
import { TodayMistakesCard } from './TodayMistakesCard';
import { UpcomingCard } from './UpcomingCard';

const { maxRevisionQuestionCount } = rules.session;

const COLLAPSED_ROW_COUNT = 3;

/** Drawn questions often share a stem, so the figure identifies them. */
function ItemTile({ item }: { item: RevisionItem }) {
  const { figure, optionFigures } = item.question;
  const svg = (figure ?? optionFigures?.[0])?.svg;
  return svg ? (
    <FigureThumbnail svg={svg} width={44} height={44} />
  ) : (
    <SubjectTile subject={getItemSubject(item)} />
  );
}

export function DueRevision({ schedule }: { schedule: RevisionSchedule }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const child = useActiveChild();
  const [chosenSubject, setChosenSubject] = useState<Subject | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const dueSubjects = SUBJECTS.filter(subject =>
    schedule.dueItems.some(item => getItemSubject(item) === subject),
  );
  const subject =
    dueSubjects.find(dueSubject => dueSubject === chosenSubject) ?? null;
  const matchingItems = schedule.dueItems.filter(
    item => subject === null || getItemSubject(item) === subject,
  );
  const sessionItems = matchingItems.slice(0, maxRevisionQuestionCount);
  const subjectChoices = dueSubjects.map(value => ({
    value,
    label: subjectDetails[value].shortName,
  }));

  function openRevision(items: RevisionItem[]) {
    const questions = items.map(({ question }) => question);
    navigation.navigate('Player', {
      sessionId: dispatch(startRevision(child.id, questions)),
    });
  }

  const hero = (
    <>
      <HeroText
        title={`${formatCount(schedule.dueCount, 'question')} to revise`}
        subtitle={
          schedule.dueCount > maxRevisionQuestionCount
            ? `${maxRevisionQuestionCount} at a time, the longest waiting first.`
            : "They come back just before you'd forget them."
        }
      />
      <Button
        variant="accent"
        icon="play"
        label={
          subject ? `Revise ${subjectDetails[subject].name}` : 'Start revision'
        }
        onPress={() => openRevision(sessionItems)}
      />
    </>
  );

  return (
    <TabScreen hero={hero}>
      <SnapshotBanner />
      <SectionHeader title="Due today" />
      {dueSubjects.length > 1 && (
        <ChipRow
          label="Subject"
          choices={[{ value: null, label: 'All' }, ...subjectChoices]}
          value={subject}
          onChange={setChosenSubject}
        />
      )}
      <ListCard>
        {(isExpanded
          ? sessionItems
          : sessionItems.slice(0, COLLAPSED_ROW_COUNT)
        ).map(item => (
          <ListRow
            key={item.question.id}
            leading={<ItemTile item={item} />}
            title={
              <StemPreview
                question={item.question}
                lineCount={2}
                variant="label"
              />
            }
            subtitle={getChapterTopic(item.question.chapterId)}
            subtitleLineCount={1}
            onPress={() =>
              openRevision([
                item,
                ...sessionItems.filter(other => other !== item),
              ])
            }
          />
        ))}
        {!isExpanded && sessionItems.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="plain"
            isCompact
            label={`Show ${matchingItems.length > sessionItems.length ? 'the first' : 'all'} ${sessionItems.length}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
      <TodayMistakesCard />
      <UpcomingCard days={schedule.upcomingDays} />
    </TabScreen>
  );
}
