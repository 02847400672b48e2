import { MAX_FIGURE_WIDTH, MIN_FONT_SIZE, type Figure } from './figure.js';
import type { Point } from './geometry.js';
import { findCollidingLabel, measureShapes } from './layout.js';
import { PALETTE } from './palette.js';
import {
  listShapes,
  type Circle,
  type Drawing,
  type Label,
  type Path,
  type Shape,
} from './shapes.js';

export interface RenderedFigure extends Figure {
  /** Why the figure must not be shown, or null. */
  layoutProblem: string | null;
}

type Attributes = Record<string, string | number | false | undefined>;

const MARGIN = 3;
/** From the middle of a capital letter to its baseline, in ems. */
const BASELINE_OFFSET = 0.35;

const OUTLINE_DEFAULTS: Attributes = {
  fill: 'none',
  stroke: PALETTE.ink,
  'stroke-width': 2,
  'stroke-linecap': 'round',
  'stroke-linejoin': 'round',
};
const LABEL_DEFAULTS: Attributes = {
  fill: PALETTE.ink,
  'font-size': MIN_FONT_SIZE,
  'font-weight': 800,
  'text-anchor': 'middle',
};

/** Rounds twice, so that floating-point noise cannot move a value across a rounding boundary. */
function formatCoordinate(value: number): string {
  return String(Math.round(Math.round(value * 1e6) / 1e5) / 10);
}

function formatPoint(point: Point): string {
  return `${formatCoordinate(point[0])},${formatCoordinate(point[1])}`;
}

function renderElement(
  name: string,
  attributes: Attributes,
  content = '',
): string {
  let pairs = '';
  for (const key in attributes) {
    const value = attributes[key];
    pairs += value === undefined || value === false ? '' : ` ${key}="${value}"`;
  }
  return content
    ? `<${name}${pairs}>${content}</${name}>`
    : `<${name}${pairs}/>`;
}

function renderOutline(shape: Path | Circle): string {
  const { fill, fillOpacity, stroke, strokeWidth, isDashed } = shape.style;
  const geometry =
    shape.kind === 'circle'
      ? {
          cx: formatCoordinate(shape.center[0]),
          cy: formatCoordinate(shape.center[1]),
          r: formatCoordinate(shape.radius),
        }
      : { points: shape.points.map(formatPoint).join(' ') };
  return renderElement(shape.kind, {
    fill,
    'fill-opacity': fillOpacity,
    stroke,
    'stroke-width': strokeWidth,
    'stroke-dasharray': isDashed && '4 5',
    ...geometry,
  });
}

function renderLabel({ position, text, style }: Label): string {
  const fontSize = style.fontSize ?? MIN_FONT_SIZE;
  return renderElement(
    'text',
    {
      x: formatCoordinate(position[0]),
      y: formatCoordinate(position[1] + fontSize * BASELINE_OFFSET),
      fill: style.color,
      'font-size': style.fontSize,
      'font-weight': style.isLight && 600,
      'text-anchor': style.anchor,
      transform: style.isVertical && `rotate(-90,${formatPoint(position)})`,
    },
    text,
  );
}

function renderGroup(defaults: Attributes, elements: string[]): string {
  return elements.length > 0
    ? renderElement('g', defaults, elements.join(''))
    : '';
}

function measureViewBox(shapes: Shape[]) {
  const { left, top, right, bottom } = measureShapes(shapes);
  return {
    x: left - MARGIN,
    y: top - MARGIN,
    width: Math.round(right - left) + 2 * MARGIN,
    height: Math.round(bottom - top) + 2 * MARGIN,
  };
}

function findLayoutProblem(shapes: Shape[]): string | null {
  const { width } = measureViewBox(shapes);
  if (width > MAX_FIGURE_WIDTH) {
    return `the figure is ${width} wide, expected at most ${MAX_FIGURE_WIDTH}`;
  }
  const label = findCollidingLabel(shapes);
  return label ? `the label "${label.text}" touches a line or a label` : null;
}

function renderSvg(shapes: Shape[]): string {
  const { x, y, width, height } = measureViewBox(shapes);
  const outlines = shapes.filter(shape => shape.kind !== 'label');
  const labels = shapes.filter(shape => shape.kind === 'label');
  return renderElement(
    'svg',
    { viewBox: [x, y, width, height].map(formatCoordinate).join(' ') },
    renderGroup(OUTLINE_DEFAULTS, outlines.map(renderOutline)) +
      renderGroup(LABEL_DEFAULTS, labels.map(renderLabel)),
  );
}

/**
 * The fields are computed when read, so a rejected sample costs little. Getters in an object
 * literal would keep each drawing in memory until a major garbage collection.
 */
class LazyFigure implements RenderedFigure {
  private cachedSvg: string | undefined;

  constructor(
    private readonly drawing: Drawing,
    readonly description: string,
  ) {}

  get svg(): string {
    return (this.cachedSvg ??= renderSvg(listShapes(this.drawing)));
  }

  get layoutProblem(): string | null {
    return findLayoutProblem(listShapes(this.drawing));
  }
}

/** The viewBox fits the drawing, so a drawing may use any coordinates. One unit is about one point. */
export function renderFigure(
  drawing: Drawing,
  description: string,
): RenderedFigure {
  return new LazyFigure(drawing, description);
}
