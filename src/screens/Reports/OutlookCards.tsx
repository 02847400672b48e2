import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import {
  Card,
  Divider,
  IconTile,
  ListCard,
  ListRow,
  ReadinessSummary,
  SectionHeader,
  type IconName,
} from '../../components';
import type { Advice, Outlook } from '../../domain/plan/readiness';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { describeReadiness, formatExamTitle } from './reportText';

const ADVICE_ICONS: Record<Advice['kind'], IconName> = {
  chapter: 'book-open-variant',
  mock: 'timer-outline',
  minutes: 'clock-plus-outline',
  revision: 'autorenew',
};

/** Where the child stands today, whichever week is shown above it. */
export function OutlookCards({ readiness, advice }: Outlook) {
  const navigation = useNavigation();
  const { id: childId } = useActiveChild();
  const today = useAppSelector(selectToday);

  function openAdvice(item: Advice) {
    switch (item.kind) {
      case 'chapter':
        return navigation.navigate('Chapter', { chapterId: item.chapterId });
      case 'mock':
        return navigation.navigate('MockStart', {
          olympiadId: item.olympiadId,
        });
      case 'minutes':
        return navigation.navigate('ChildForm', { childId });
      case 'revision':
        return navigation.navigate('Tabs', { screen: 'Revision' });
    }
  }

  return (
    <>
      <SectionHeader title="Two things to do this week" />
      <ListCard>
        {advice.map(item => (
          <ListRow
            key={item.title}
            leading={<IconTile icon={ADVICE_ICONS[item.kind]} />}
            title={item.title}
            subtitle={item.reason}
            onPress={() => openAdvice(item)}
          />
        ))}
      </ListCard>
      {readiness.length > 0 && (
        <>
          <SectionHeader title="Readiness today" />
          <Card gap={16}>
            {readiness.map((item, index) => (
              <Fragment key={item.exam.olympiadId}>
                {index > 0 && <Divider />}
                <ReadinessSummary
                  title={formatExamTitle(item.exam, today)}
                  detail={describeReadiness(item)}
                  readiness={item}
                />
              </Fragment>
            ))}
          </Card>
        </>
      )}
    </>
  );
}
