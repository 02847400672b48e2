import { parseXml } from '@rgrove/parse-xml';

/** Reads what a rendered figure draws, so that an oracle can measure it. */
export function readPicture({ svg }) {
  const elements = parseXml(svg).root.children.flatMap(group => group.children);
  const listNamed = name => elements.filter(element => element.name === name);
  const readPath = ({ attributes }) => ({
    ...attributes,
    points: attributes.points
      .split(' ')
      .map(pair => pair.split(',').map(Number)),
  });
  return {
    lines: listNamed('polyline').map(readPath),
    polygons: listNamed('polygon').map(readPath),
    circles: listNamed('circle').map(({ attributes }) => ({
      ...attributes,
      center: [Number(attributes.cx), Number(attributes.cy)],
      radius: Number(attributes.r),
    })),
    labels: listNamed('text').map(({ attributes, text }) => ({
      text,
      position: [
        Number(attributes.x),
        Number(attributes.y) - 0.35 * (attributes['font-size'] ?? 14),
      ],
    })),
  };
}

export function getCentroid(points) {
  return [0, 1].map(
    axis => points.reduce((sum, point) => sum + point[axis], 0) / points.length,
  );
}

/** Measures the angle at `vertex` in degrees, from 0 to 180. */
export function measureAngle(from, vertex, to) {
  const [first, second] = [from, to].map(([x, y]) =>
    Math.atan2(y - vertex[1], x - vertex[0]),
  );
  return (Math.acos(Math.cos(first - second)) * 180) / Math.PI;
}

export function findNearest(entries, point, getPoint) {
  const measure = entry =>
    Math.hypot(getPoint(entry)[0] - point[0], getPoint(entry)[1] - point[1]);
  return entries.toSorted(
    (first, second) => measure(first) - measure(second),
  )[0];
}
