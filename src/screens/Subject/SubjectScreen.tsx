import { useState } from 'react';

import { listChapters, listOfferedClasses } from '../../catalog/chapters';
import { subjectDetails } from '../../catalog/subjects';
import {
  Caption,
  ChapterRow,
  ChapterSearchButton,
  ChipRow,
  Column,
  HeroScreen,
  HeroText,
  ListCard,
  Row,
  ScrolledTitle,
  SnapshotBanner,
  SubjectTile,
  TopBar,
} from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useProgress } from '../../hooks/useProgress';
import type { ScreenProps } from '../../navigation/routes';
import {
  countChaptersByStatus,
  findChapterProgress,
} from '../../domain/progress';

export function SubjectScreen({ route }: ScreenProps<'Subject'>) {
  const { subject } = route.params;
  const { name } = subjectDetails[subject];
  const child = useActiveChild();
  const progress = useProgress();
  const [classLevel, setClassLevel] = useState(
    route.params.classLevel ?? child.classLevel,
  );
  const classChoices = listOfferedClasses(child.classLevel).map(value => ({
    value,
    label: `Class ${value}`,
  }));
  const chapters = listChapters(classLevel, subject);
  const readyCount = countChaptersByStatus(chapters, progress, 'ready');

  const hero = (
    <>
      <Row $gap={12}>
        <SubjectTile subject={subject} />
        <Column $grow>
          <HeroText
            title={name}
            subtitle={`Class ${classLevel} · ${readyCount} of ${chapters.length} chapters ready`}
          />
        </Column>
      </Row>
      {classChoices.length > 1 && (
        <ChipRow
          surface="hero"
          label="Class"
          choices={classChoices}
          value={classLevel}
          onChange={setClassLevel}
        />
      )}
    </>
  );

  return (
    <HeroScreen
      bar={<TopBar isInverse center={<ScrolledTitle title={name} />} />}
      hero={hero}
    >
      <SnapshotBanner />
      {classLevel !== child.classLevel && (
        <Caption isCentered>
          Olympiad papers often ask about the class below, too.
        </Caption>
      )}
      <ChapterSearchButton />
      <ListCard>
        {chapters.map(chapter => (
          <ChapterRow
            key={chapter.id}
            chapter={chapter}
            chapterProgress={findChapterProgress(progress, chapter.id)}
          />
        ))}
      </ListCard>
    </HeroScreen>
  );
}
