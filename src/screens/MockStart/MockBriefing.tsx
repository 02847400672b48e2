import type { ClassLevel, Stage } from '../../api';
import type { Blueprint } from '../../catalog/blueprints';
import { AFFILIATION_NOTICE, getOlympiad } from '../../catalog/olympiads';
import { CLASS_LEVELS } from '../../catalog/rules';
import {
  AppText,
  Banner,
  Button,
  Callout,
  Caption,
  Card,
  ChipRow,
  Column,
  Footer,
  HeroScreen,
  HeroText,
  Icon,
  ListCard,
  ListRow,
  PaperTrend,
  Row,
  SecondTimerDialog,
  StatsCard,
  SubjectTile,
  TopBar,
  type IconName,
} from '../../components';
import { listPaperResults } from '../../domain/mocks';
import {
  countQuestions,
  formatMarksEach,
  getTotalMarks,
} from '../../domain/sections';
import { useActiveChild } from '../../hooks/useActiveChild';
import { useMockResults } from '../../hooks/useMockResults';
import { tones } from '../../theme';
import { formatCount, formatNumber } from '../../utils/text';
import { useStartMock } from './useStartMock';

type Instruction = { icon: IconName; text: string };

const INSTRUCTIONS: Instruction[] = [
  {
    icon: 'timer-outline',
    text: 'The clock starts once the whole paper is on your phone, and keeps running if you leave.',
  },
  {
    icon: 'check-circle-outline',
    text: 'A wrong answer costs no marks here, so answer every question.',
  },
  {
    icon: 'pencil-outline',
    text: "Keep rough paper and a pencil ready. You won't need the internet.",
  },
];

function listInstructions(
  { lowerClassPercent, sections }: Blueprint,
  classLevel: ClassLevel,
): Instruction[] {
  if (lowerClassPercent === 0 || classLevel === CLASS_LEVELS[0]) {
    return INSTRUCTIONS;
  }
  const ownClassNames = sections
    .filter(({ isOwnClassOnly }) => isOwnClassOnly)
    .map(({ name }) => name);
  const exception =
    ownClassNames.length > 0
      ? `, except in ${ownClassNames.join(' and ')}`
      : '';
  return [
    ...INSTRUCTIONS,
    {
      icon: 'stairs-down',
      text: `About ${lowerClassPercent}% of the questions are from Class ${classLevel - 1}${exception}.`,
    },
  ];
}

type MockBriefingProps = {
  blueprint: Blueprint;
  stages: Stage[];
  onStageChange: (stage: Stage) => void;
};

export function MockBriefing({
  blueprint,
  stages,
  onStageChange,
}: MockBriefingProps) {
  const { olympiadId, stage, sections, durationMinutes } = blueprint;
  const { classLevel } = useActiveChild();
  const olympiad = getOlympiad(olympiadId);
  const mockNumber = listPaperResults(useMockResults(), blueprint).length + 1;
  const { isResuming, needsNetwork, requestStart, confirmation } = useStartMock(
    { olympiadId, stage },
  );
  const differences = blueprint.differences.filter(({ classes }) =>
    classes.includes(classLevel),
  );

  const hero = (
    <>
      <HeroText
        title={`${olympiad.shortName} mock ${mockNumber}`}
        subtitle={`${olympiad.name} · Class ${classLevel}`}
      />
      {stages.length > 1 && (
        <ChipRow
          label="Paper"
          surface="hero"
          choices={stages.map(value => ({ value, label: `Level ${value}` }))}
          value={stage}
          onChange={onStageChange}
        />
      )}
    </>
  );

  return (
    <HeroScreen
      bar={<TopBar isInverse title="Mock paper" />}
      hero={hero}
      isOverlapping
      footer={
        <Footer>
          <Button
            isFlexible
            icon="play"
            label={isResuming ? 'Continue the paper' : 'Start the paper'}
            isDisabled={needsNetwork}
            onPress={requestStart}
          />
        </Footer>
      }
    >
      <StatsCard
        stats={[
          { label: 'Questions', value: String(countQuestions(sections)) },
          { label: 'Minutes', value: String(durationMinutes) },
          { label: 'Marks', value: formatNumber(getTotalMarks(sections)) },
        ]}
      />
      {needsNetwork && (
        <Banner
          tone="warning"
          icon="wifi-off"
          message="You're offline. Reconnect to get the paper; after that it works without the internet."
        />
      )}
      <ListCard>
        {sections.map(section => (
          <ListRow
            key={section.name}
            leading={<SubjectTile subject={section.subject} />}
            title={section.name}
            subtitle={`${formatCount(section.questionCount, 'question')} · ${formatMarksEach(section)}`}
          />
        ))}
      </ListCard>
      {differences.length > 0 && (
        <Callout
          icon="information-outline"
          title="Different from the real paper"
          tone={tones.warning}
        >
          {differences.map(({ text }) => (
            <AppText key={text}>{text}</AppText>
          ))}
        </Callout>
      )}
      <Card>
        <AppText role="heading" variant="label">
          Before you start
        </AppText>
        {listInstructions(blueprint, classLevel).map(({ icon, text }) => (
          <Row key={icon} $gap={12} $align="flex-start">
            <Icon name={icon} color="primaryText" />
            <Column $grow>
              <AppText>{text}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
      <PaperTrend paper={blueprint} />
      <Caption isCentered>{AFFILIATION_NOTICE}</Caption>
      {confirmation && <SecondTimerDialog {...confirmation} />}
    </HeroScreen>
  );
}
