import {
  AFFILIATION_NOTICE,
  findPaperPattern,
  getOlympiad,
  type PaperPattern,
} from '../../catalog/olympiads';
import {
  AppText,
  Banner,
  Callout,
  Caption,
  Card,
  HeroScreen,
  HeroText,
  ListCard,
  ListRow,
  SectionHeader,
  StatsCard,
  TopBar,
} from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import type { ScreenProps } from '../../navigation/routes';
import { formatCount } from '../../utils/text';

function PatternDetails({ pattern }: { pattern: PaperPattern }) {
  const stats = [
    { label: 'Questions', value: pattern.questionCount },
    { label: 'Minutes', value: pattern.durationMinutes },
    { label: 'Marks', value: pattern.totalMarks },
  ].flatMap(({ label, value }) =>
    value === null ? [] : [{ label, value: String(value) }],
  );
  return (
    <>
      {stats.length > 0 && <StatsCard stats={stats} />}
      {pattern.sections.length > 0 && (
        <>
          <SectionHeader title="Sections" />
          <ListCard>
            {pattern.sections.map(
              ({ name, questionCount, marksPerQuestion }) => (
                <ListRow
                  key={name}
                  title={name}
                  subtitle={
                    [
                      questionCount !== null &&
                        formatCount(questionCount, 'question'),
                      marksPerQuestion !== null &&
                        `${formatCount(marksPerQuestion, 'mark')} each`,
                    ]
                      .filter(Boolean)
                      .join(' · ') || undefined
                  }
                />
              ),
            )}
          </ListCard>
        </>
      )}
      {pattern.negativeMarking === false && (
        <Banner
          tone="success"
          icon="check-circle-outline"
          message="A wrong answer costs no marks, so answer every question."
        />
      )}
      <Banner
        tone="warning"
        icon="information-outline"
        message="This is the usual Level 1 pattern. Please confirm it with the organiser or your school."
      />
    </>
  );
}

export function PaperPatternScreen({ route }: ScreenProps<'PaperPattern'>) {
  const child = useActiveChild();
  const olympiad = getOlympiad(route.params.olympiadId);
  const pattern = findPaperPattern(olympiad, child.classLevel);
  return (
    <HeroScreen
      bar={<TopBar isInverse title="Paper pattern" />}
      hero={
        <HeroText
          title={olympiad.shortName}
          subtitle={`${olympiad.name} · ${olympiad.body.name} · Class ${child.classLevel}`}
        />
      }
    >
      {pattern ? (
        <PatternDetails pattern={pattern} />
      ) : (
        <Card gap={4}>
          <AppText variant="label">We don't have this paper's pattern</AppText>
          <AppText color="textSecondary">
            Ask the organiser or your school for the number of questions and the
            time allowed.
          </AppText>
        </Card>
      )}
      <Callout
        icon="creation"
        title="How Padak writes your questions"
        tone={{ text: 'primaryText', tint: 'surface' }}
      >
        <AppText>{olympiad.styleProfile.description}</AppText>
        <AppText color="textSecondary">
          Current affairs are not practised here.
        </AppText>
      </Callout>
      <Caption isCentered>{AFFILIATION_NOTICE}</Caption>
    </HeroScreen>
  );
}
