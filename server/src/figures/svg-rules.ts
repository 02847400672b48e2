import { parseXml, XmlElement, XmlError } from '@rgrove/parse-xml';
import { MAX_FIGURE_WIDTH, MIN_FONT_SIZE } from './figure.js';
import { PALETTE } from './palette.js';

type ValueRule = (value: string) => boolean;

const ELEMENTS = new Set(
  'svg g line polyline polygon rect circle ellipse path text'.split(' '),
);
const NUMBER_ATTRIBUTES =
  'x y x1 y1 x2 y2 cx cy r rx ry width height stroke-width fill-opacity';

const isOneOf =
  (...values: string[]): ValueRule =>
  value =>
    values.includes(value);
const matchesPattern =
  (pattern: RegExp): ValueRule =>
  value =>
    pattern.test(value);

const isNumber = matchesPattern(/^-?\d*\.?\d+$/);
const isNumberList = matchesPattern(/^[\d\s,.-]+$/);
const isColor = isOneOf('none', ...Object.values(PALETTE));

const ATTRIBUTE_RULES = new Map<string, ValueRule>([
  ...NUMBER_ATTRIBUTES.split(' ').map(name => [name, isNumber] as const),
  ['xmlns', isOneOf('http://www.w3.org/2000/svg')],
  ['viewBox', isNumberList],
  ['points', isNumberList],
  ['d', matchesPattern(/^[MLHVCSQTAZ\d\s,.-]+$/i)],
  [
    'transform',
    matchesPattern(/^(?:(?:translate|rotate|scale)\([\d\s,.-]+\) ?)+$/),
  ],
  ['fill', isColor],
  ['fill-rule', isOneOf('evenodd')],
  ['stroke', isColor],
  ['stroke-dasharray', isNumberList],
  ['stroke-linecap', isOneOf('butt', 'round')],
  ['stroke-linejoin', isOneOf('miter', 'round')],
  ['font-size', value => Number(value) >= MIN_FONT_SIZE],
  ['font-weight', isOneOf('600', '800')],
  ['text-anchor', isOneOf('start', 'middle', 'end')],
]);

function listElementProblems(element: XmlElement): string[] {
  if (!ELEMENTS.has(element.name)) {
    return [`the element <${element.name}>`];
  }
  return [
    ...Object.entries(element.attributes)
      .filter(([name, value]) => !ATTRIBUTE_RULES.get(name)?.(value))
      .map(([name, value]) => `the attribute ${name}="${value}"`),
    ...element.children
      .filter(child => child instanceof XmlElement)
      .flatMap(listElementProblems),
  ];
}

function listRootProblems({ name, attributes }: XmlElement): string[] {
  const viewBoxWidth = Number(attributes.viewBox?.split(' ')[2]);
  const isScalable = !('width' in attributes || 'height' in attributes);
  return name === 'svg' && viewBoxWidth <= MAX_FIGURE_WIDTH && isScalable
    ? []
    : [
        `a root other than <svg> with a viewBox at most ${MAX_FIGURE_WIDTH} wide and no width or height`,
      ];
}

/** Names each thing in `svg` that is unsafe, off the palette, or drawn wrongly by `SvgXml`. */
export function listSvgProblems(svg: string): string[] {
  // SvgXml decodes no entities.
  if (/&|<[!?]/.test(svg)) {
    return ['an entity, comment or declaration'];
  }
  try {
    const { root } = parseXml(svg);
    return root
      ? [...listRootProblems(root), ...listElementProblems(root)]
      : [];
  } catch (error) {
    if (error instanceof XmlError) {
      return [`malformed XML at line ${error.line}, column ${error.column}`];
    }
    throw error;
  }
}
