import { movePoint } from './geometry.js';
import { REGION_STYLES } from './marks.js';
import { PALETTE } from './palette.js';
import {
  drawArrow,
  drawCircle,
  drawLabel,
  drawLine,
  type Drawing,
} from './shapes.js';

const LINE_WIDTH = 240;
const OVERHANG = 16;
/** Coarser than `listArcPoints`, because the layout check tests each label against each segment. */
const ARC_DIRECTIONS = [180, 150, 120, 90, 60, 30, 0];

interface LineMark {
  /** Counts from 0 at the leftmost tick. */
  index: number;
  text: string;
}

function locateTick(gapCount: number, index: number): number {
  return (index * LINE_WIDTH) / gapCount;
}

/** Draws equally spaced ticks, with `values` below them and lettered `points` above. */
export function drawNumberLine(
  gapCount: number,
  values: LineMark[],
  points: LineMark[],
): Drawing {
  const getX = (index: number) => locateTick(gapCount, index);
  return [
    drawArrow([0, 0], [LINE_WIDTH + OVERHANG, 0]),
    drawArrow([0, 0], [-OVERHANG, 0]),
    Array.from({ length: gapCount + 1 }, (_, index) => {
      const reach = values.some(value => value.index === index) ? 9 : 5;
      return drawLine(
        [
          [getX(index), -reach],
          [getX(index), reach],
        ],
        { strokeWidth: 1.5 },
      );
    }),
    values.map(({ index, text }) => drawLabel([getX(index), 22], text)),
    points.map(({ index, text }) => [
      drawCircle([getX(index), 0], 5, REGION_STYLES.unknown),
      drawLabel([getX(index), -22], text),
    ]),
  ];
}

/** Draws an arc over each gap between the ticks `firstIndex` and `lastIndex` of `drawNumberLine`. */
export function drawGapArcs(
  gapCount: number,
  firstIndex: number,
  lastIndex: number,
): Drawing {
  const radius = locateTick(gapCount, 0.5);
  const points = Array.from({ length: lastIndex - firstIndex }, (_, gapIndex) =>
    ARC_DIRECTIONS.map(direction =>
      movePoint(
        [locateTick(gapCount, firstIndex + gapIndex + 0.5), 0],
        direction,
        radius,
      ),
    ),
  );
  return drawLine(points.flat(), { stroke: PALETTE.solution });
}
