import { useNavigation } from '@react-navigation/native';
import styled, { useTheme } from 'styled-components/native';

import { rules } from '../../catalog/rules';
import {
  AppText,
  Caption,
  Column,
  IconTile,
  Row,
  Touchable,
  type IconName,
} from '../../components';
import { useRevisionSchedule } from '../../hooks/useRevisionSchedule';
import { CARD_GAP, radii, tones, type ColorName } from '../../theme';

const APPEARANCES = {
  light: {
    fill: 'surface',
    title: 'text',
    detail: 'textSecondary',
    tone: tones.warning,
  },
  dark: {
    fill: 'surfaceInverse',
    title: 'textInverse',
    detail: 'textInverseSecondary',
    tone: { text: 'accent', tint: 'overlayLight' },
  },
} as const;

type TileProps = {
  appearance: keyof typeof APPEARANCES;
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
};

function Tile({ appearance, icon, title, detail, onPress }: TileProps) {
  const { cardShadow } = useTheme();
  const palette = APPEARANCES[appearance];
  return (
    <TileFrame style={cardShadow} $fill={palette.fill} onPress={onPress}>
      <IconTile icon={icon} tone={palette.tone} />
      <Column>
        <AppText variant="label" color={palette.title}>
          {title}
        </AppText>
        <Caption color={palette.detail}>{detail}</Caption>
      </Column>
    </TileFrame>
  );
}

function describeRevision(dueCount: number | undefined) {
  if (dueCount === undefined) {
    return { title: 'Revision', detail: "See what's due" };
  }
  return {
    title: `${dueCount} to revise`,
    detail: dueCount === 0 ? 'All caught up' : 'Due today',
  };
}

export function ShortcutTiles() {
  const navigation = useNavigation();
  const schedule = useRevisionSchedule();
  return (
    <Row $gap={CARD_GAP} $align="stretch">
      <Tile
        appearance="light"
        icon="autorenew"
        {...describeRevision(schedule?.dueCount)}
        onPress={() => navigation.navigate('Tabs', { screen: 'Revision' })}
      />
      <Tile
        appearance="dark"
        icon="timer-outline"
        title="Build a test"
        detail={`${rules.session.testQuestionCounts.join(' or ')} questions`}
        onPress={() => navigation.navigate('TestBuilder')}
      />
    </Row>
  );
}

const TileFrame = styled(Touchable)<{ $fill: ColorName }>`
  flex: 1;
  gap: 8px;
  padding: 14px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;
