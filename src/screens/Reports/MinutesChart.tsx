import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { WEEKDAY_INITIALS } from '../../components';
import type { DailyActivity } from '../../api';
import { activityTones, getTextStyle, type ColorName } from '../../theme';
import { formatDate } from '../../utils/dates';
import { toMinutes } from '../../utils/durations';
import { formatCount } from '../../utils/text';

const CHART_HEIGHT = 132;
const BASELINE_Y = 108;
const MAX_BAR_HEIGHT = 86;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH = 26;

const { fontFamily, fontSize } = getTextStyle('caption');
const LABEL_PROPS = {
  fontFamily,
  fontSize,
  textAnchor: 'middle',
} as const;

function getBarColor(minutes: number, maxMinutes: number): ColorName {
  if (minutes === 0) {
    return 'border';
  }
  return minutes === maxMinutes ? 'primaryFill' : activityTones[2].tint;
}

export function MinutesChart({ days }: { days: DailyActivity[] }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxMinutes = Math.max(
    1,
    ...days.map(({ seconds }) => toMinutes(seconds)),
  );
  const description = days
    .map(
      ({ date, seconds }) =>
        `${formatDate(date, 'weekday')} ${formatCount(toMinutes(seconds), 'minute')}`,
    )
    .join(', ');

  function renderBar({ date, seconds }: DailyActivity, index: number) {
    const minutes = toMinutes(seconds);
    const centerX = (width * (index + 0.5)) / days.length;
    const height = Math.max(
      MIN_BAR_HEIGHT,
      (MAX_BAR_HEIGHT * minutes) / maxMinutes,
    );
    const top = BASELINE_Y - height;
    return (
      <G key={date}>
        <Text
          {...LABEL_PROPS}
          fill={colors.textSecondary}
          x={centerX}
          y={top - 6}
        >
          {minutes}
        </Text>
        <Rect
          x={centerX - BAR_WIDTH / 2}
          y={top}
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(8, height / 2)}
          fill={colors[getBarColor(minutes, maxMinutes)]}
        />
        <Text
          {...LABEL_PROPS}
          fill={colors.textSecondary}
          x={centerX}
          y={BASELINE_Y + 18}
        >
          {WEEKDAY_INITIALS[index]}
        </Text>
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Minutes per day: ${description}`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        {days.map(renderBar)}
      </Svg>
    </View>
  );
}
