import { getEntry } from '../get-entry.js';

const ELEMENT_PATTERN = /<(?!svg|g\b|\/)[^>]*>[^<]*/g;
const POINTS_PATTERN = / points="([^"]*)"/;

/** Describes a path by its undirected segments, which depend on neither its start nor its sense. */
function parseElement(element: string): { style: string; segments: string[] } {
  const points = POINTS_PATTERN.exec(element)?.[1]?.split(' ');
  if (!points) {
    return { style: element, segments: [] };
  }
  const closingPoints = element.startsWith('<polygon')
    ? points.slice(0, 1)
    : [];
  return {
    style: element.replace(POINTS_PATTERN, '').replace(/^<\w+/, ''),
    segments: [...points.slice(1), ...closingPoints].map((end, index) => {
      const start = getEntry(points, index);
      return start < end ? `${start} ${end}` : `${end} ${start}`;
    }),
  };
}

/** Equal for two SVG documents that draw the same strokes, in any order. */
export function computePictureKey(svg: string): string {
  const segmentsByStyle = new Map<string, string[]>();
  for (const element of svg.match(ELEMENT_PATTERN) ?? []) {
    const { style, segments } = parseElement(element);
    segmentsByStyle.set(
      style,
      segments.concat(segmentsByStyle.get(style) ?? []),
    );
  }
  return [...segmentsByStyle]
    .map(([style, segments]) => style + [...new Set(segments)].sort().join(';'))
    .sort()
    .join('');
}
