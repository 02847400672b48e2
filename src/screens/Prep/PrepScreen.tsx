import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import { listChapters, listTargetChapters } from '../../catalog/chapters';
import { getOlympiad } from '../../catalog/olympiads';
import { subjectDetails } from '../../catalog/subjects';
import {
  Button,
  ChapterRow,
  ChapterSearchButton,
  TabScreen,
  HeroText,
  ListCard,
  QueryFallback,
  Row,
  SectionHeader,
  SyncBanner,
} from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useProgress } from '../../hooks/useProgress';
import { formatDate } from '../../utils/dates';
import { findChapterProgress } from '../../domain/progress';
import { CountdownTiles } from './CountdownTiles';
import { CoverageCard } from './CoverageCard';

export function PrepScreen() {
  const navigation = useNavigation();
  const child = useActiveChild();
  const query = useProgress();
  const progress = query.currentData;
  const olympiad = getOlympiad(child.targetOlympiadId);
  const pastResultsAction = {
    label: 'Past results',
    onPress: () => navigation.navigate('PastResults'),
  };

  const hero = (
    <>
      <Row $gap={8} $wrap $justify="space-between">
        <HeroText
          title={olympiad.shortName}
          subtitle={formatDate(child.examDate, 'full')}
        />
        <Button
          variant="inverse"
          isCompact
          icon="file-document-outline"
          label="Paper pattern"
          onPress={() => navigation.navigate('PaperPattern')}
        />
      </Row>
      <CountdownTiles examDate={child.examDate} />
    </>
  );

  return (
    <TabScreen hero={hero}>
      {progress ? (
        <>
          <SyncBanner query={query} />
          <CoverageCard
            chapters={listTargetChapters(child)}
            progress={progress}
          />
          <ChapterSearchButton />
          {olympiad.coveredSubjects.map((subject, index) => (
            <Fragment key={subject}>
              <SectionHeader
                title={subjectDetails[subject].name}
                action={index === 0 ? pastResultsAction : undefined}
              />
              <ListCard>
                {listChapters(child.classLevel, subject).map(chapter => (
                  <ChapterRow
                    key={chapter.id}
                    chapter={chapter}
                    chapterProgress={findChapterProgress(progress, chapter.id)}
                  />
                ))}
              </ListCard>
            </Fragment>
          ))}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </TabScreen>
  );
}
