const ELEMENT_PATTERN = /<(?!svg|g\b|\/)[^>]*>[^<]*/g;
const POINTS_PATTERN = / points="([^"]*)"/;

/** Replaces a path by its undirected segments, which depend on neither its start nor its sense. */
function listPictureParts(element: string): string[] {
  const points = POINTS_PATTERN.exec(element)?.[1]?.split(' ');
  if (!points) {
    return [element];
  }
  const style = element.replace(POINTS_PATTERN, '').replace(/^<\w+/, '');
  const closingPoints = element.startsWith('<polygon')
    ? points.slice(0, 1)
    : [];
  return [...points.slice(1), ...closingPoints].map(
    (end, index) => [points[index], end].sort().join(' ') + style,
  );
}

/** Equal for two SVG documents that draw the same strokes, in any order. */
export function computePictureKey(svg: string): string {
  const parts = (svg.match(ELEMENT_PATTERN) ?? []).flatMap(listPictureParts);
  return [...new Set(parts)].sort().join('');
}
