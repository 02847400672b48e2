import type { Point, Transform } from './geometry.js';
import { PALETTE, type Color } from './palette.js';
import {
  drawDot,
  drawLabel,
  drawLine,
  drawRectangle,
  type Drawing,
  type ShapeStyle,
} from './shapes.js';

/** An axis that runs from 0 to `step × stepCount`. */
export interface Scale {
  title: string;
  step: number;
  stepCount: number;
  /** Leaves the grid lines without numbers, for a question that asks for the scale. */
  isUnnumbered?: boolean;
}

interface Plot {
  axes: Drawing;
  /** Maps a pair of data values to its point in the drawing. */
  locate: Transform;
}

const PLOT_WIDTH = 220;
const PLOT_HEIGHT = 168;
const AXIS_OVERHANG = 8;
const GRID_LINE: ShapeStyle = { stroke: PALETTE.guide, strokeWidth: 0.6 };

function listTicks({ step, stepCount }: Scale): number[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => index * step);
}

function drawAxes(yScale: Scale, locate: Transform): Drawing {
  return [
    listTicks(yScale).map(value => {
      const [, y] = locate([0, value]);
      return [
        drawLine(
          [
            [0, y],
            [PLOT_WIDTH, y],
          ],
          GRID_LINE,
        ),
        yScale.isUnnumbered
          ? []
          : drawLabel([-7, y], value, { anchor: 'end', isLight: true }),
      ];
    }),
    drawLine([
      [0, -PLOT_HEIGHT - AXIS_OVERHANG],
      [0, 0],
      [PLOT_WIDTH + AXIS_OVERHANG, 0],
    ]),
    drawLabel(
      [yScale.isUnnumbered ? -16 : -46, -PLOT_HEIGHT / 2],
      yScale.title,
      { isVertical: true, isLight: true },
    ),
  ];
}

function getHeight({ step, stepCount }: Scale, value: number): number {
  return (PLOT_HEIGHT * value) / (step * stepCount);
}

/** A plot with two numeric axes. Each fits 10 steps, and the vertical one numbers of 3 digits. */
export function createPlot(xScale: Scale, yScale: Scale): Plot {
  const locate: Transform = ([x, y]) => [
    (PLOT_WIDTH * x) / (xScale.step * xScale.stepCount),
    -getHeight(yScale, y),
  ];
  const columns = listTicks(xScale).map(value => {
    const [x] = locate([value, 0]);
    return [
      drawLine(
        [
          [x, 0],
          [x, -PLOT_HEIGHT],
        ],
        GRID_LINE,
      ),
      drawLabel([x, 17], value, { isLight: true }),
    ];
  });
  return {
    axes: [
      columns,
      drawAxes(yScale, locate),
      drawLabel([PLOT_WIDTH / 2, 37], xScale.title, { isLight: true }),
    ],
    locate,
  };
}

/** A plot whose x value is an index into `categories`. */
export function createCategoryPlot(
  categories: readonly string[],
  yScale: Scale,
): Plot {
  const locate: Transform = ([index, y]) => [
    (PLOT_WIDTH * (index + 0.5)) / categories.length,
    -getHeight(yScale, y),
  ];
  return {
    axes: [
      drawAxes(yScale, locate),
      categories.map((name, index) =>
        drawLabel([locate([index, 0])[0], 15], name, { isLight: true }),
      ),
    ],
    locate,
  };
}

export function drawBar(
  [x, y]: Point,
  width: number,
  fill: Color = PALETTE.darkFill,
): Drawing {
  return drawRectangle([x - width / 2, y], width, -y, {
    fill,
    strokeWidth: 1.5,
  });
}

/** Joins `points` in order, with a dot on each. */
export function drawGraphLine(points: readonly Point[]): Drawing {
  return [
    drawLine(points, { stroke: PALETTE.primary, strokeWidth: 2.5 }),
    points.map(point => drawDot(point, 4, PALETTE.primary)),
  ];
}
