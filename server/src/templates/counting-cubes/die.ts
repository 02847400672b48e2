import { drawLabelledCube } from '../../figures/cubes.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import type { Drawing } from '../../figures/shapes.js';
import { shuffleArray, type Random } from '../../random.js';
import { getEntry } from '../../get-entry.js';

const DIE_EDGE = 44;

/** The number on each face. The viewer sees the top, south (left) and east (right) faces. */
export type Die = Record<
  'top' | 'bottom' | 'north' | 'south' | 'east' | 'west',
  number
>;

/** The top, left and right faces, which run anticlockwise round the nearest corner. */
export type View = readonly [top: number, left: number, right: number];

export function pickDie(random: Random): Die {
  const numbers = shuffleArray([1, 2, 3, 4, 5, 6], random);
  const getNumber = (index: number) => getEntry(numbers, index);
  return {
    top: getNumber(0),
    bottom: getNumber(1),
    north: getNumber(2),
    south: getNumber(3),
    east: getNumber(4),
    west: getNumber(5),
  };
}

/** Brings the east face to the top. */
export function tipEastUp(die: Die): Die {
  return {
    ...die,
    top: die.east,
    east: die.bottom,
    bottom: die.west,
    west: die.top,
  };
}

/** Brings the south face to the top. */
export function tipSouthUp(die: Die): Die {
  return {
    ...die,
    top: die.south,
    south: die.bottom,
    bottom: die.north,
    north: die.top,
  };
}

/** Turns the same corner, so that another of its three faces is on top. */
export function rotateView([top, left, right]: View, stepCount: number): View {
  return stepCount === 0
    ? [top, left, right]
    : rotateView([left, right, top], stepCount - 1);
}

export function describeView([top, left, right]: View): string {
  return `top ${top}, left ${left}, right ${right}`;
}

export function drawView(view: View): Drawing {
  return drawLabelledCube(view, DIE_EDGE);
}

export function renderView(view: View): RenderedFigure {
  return renderFigure(drawView(view), describeView(view));
}
