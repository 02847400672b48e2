import type { MedalFamily } from '../../theme';

function createCirclePath(radius: number): string {
  return `M50 ${50 - radius}a${radius} ${radius} 0 1 0 0.01 0Z`;
}

/** A polygon centred on (50, 50), with a vertex at the top. Its vertices take `radii` in turn. */
function createPolygonPath(vertexCount: number, ...radii: number[]): string {
  const points = Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const radius = radii[index % radii.length] ?? 0;
    return `${(50 + radius * Math.sin(angle)).toFixed(1)} ${(50 - radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

type MedalShape = {
  rim: string;
  face: string;
  shine: string;
  /** The `y` of the icon's centre. */
  emblemY: number;
};

/** Paths in a 100 × 100 box. `Medal` strokes the rim and the face, which rounds their corners. */
export const MEDAL_SHAPES: Record<MedalFamily, MedalShape> = {
  milestone: {
    rim: createCirclePath(46),
    face: createCirclePath(36),
    shine: 'M20 43A31 31 0 0 1 41 20',
    emblemY: 50,
  },
  streak: {
    rim: 'M54 4C56 20 90 32 90 62C90 83 72 96 50 96C28 96 10 83 10 62C10 48 16 38 24 29L31 36C33 22 42 10 54 4Z',
    face: 'M50 22C58 34 80 42 80 62C80 77 67 86 50 86C33 86 20 77 20 62C20 56 22 50 25 46L37 50C39 40 42 30 50 22Z',
    shine: 'M24 60Q24 72 33 78',
    emblemY: 62,
  },
  chapter: {
    rim: 'M50 4Q68 14 91 14V50C91 74 72 89 50 98C28 89 9 74 9 50V14Q32 14 50 4Z',
    face: 'M50 15Q64 22 81 23V50C81 68 67 80 50 87C33 80 19 68 19 50V23Q36 22 50 15Z',
    shine: 'M23 42V28L34 26',
    emblemY: 50,
  },
  answer: {
    rim: createPolygonPath(24, 46, 39),
    face: createCirclePath(31),
    shine: 'M23 44A28 28 0 0 1 38 25',
    emblemY: 50,
  },
  revision: {
    rim: 'M44 6Q50 1 56 6L94 44Q99 50 94 56L56 94Q50 99 44 94L6 56Q1 50 6 44Z',
    face: createPolygonPath(4, 36),
    shine: 'M23 45L39 29',
    emblemY: 50,
  },
  mock: {
    rim: createPolygonPath(6, 46),
    face: createPolygonPath(6, 35),
    shine: 'M22 48V34L34 27',
    emblemY: 50,
  },
  level: {
    rim: 'M50 4L88 22V94L50 84L12 94V22Z',
    face: 'M50 15L78 28V81L50 74L22 81V28Z',
    shine: 'M25 42V31L36 26',
    emblemY: 48,
  },
};
