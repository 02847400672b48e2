import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '../../theme';

const POINT_RADIUS = 4.5;

/** The least vertical range, so that a change of one mark does not look steep. */
const MIN_FRACTION_RANGE = 0.25;

type TrendLineProps = {
  /** From 0 to 1. Each is drawn at the centre of one of as many equal columns. */
  fractions: number[];
  height: number;
  color: ColorName;
};

/** Decorative: the text beside it states the values. */
export function TrendLine({ fractions, height, color }: TrendLineProps) {
  const paint = useTheme().colors[color];
  const [min, max] = [Math.min(...fractions), Math.max(...fractions)];
  const scale =
    (height - 2 * POINT_RADIUS) / Math.max(max - min, MIN_FRACTION_RANGE);
  const points = fractions.map((fraction, index) => ({
    x: `${(100 * (index + 0.5)) / fractions.length}%`,
    y: height / 2 - (fraction - (min + max) / 2) * scale,
  }));
  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        {points.map(({ x, y }, index) => {
          const next = points[index + 1];
          return (
            next && (
              <Line
                key={x}
                x1={x}
                y1={y}
                x2={next.x}
                y2={next.y}
                stroke={paint}
                strokeWidth={3}
              />
            )
          );
        })}
        {points.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={POINT_RADIUS} fill={paint} />
        ))}
      </Svg>
    </View>
  );
}
