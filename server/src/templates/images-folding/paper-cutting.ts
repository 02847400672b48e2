import { describeDirection, describePosition } from '../../figures/compass.js';
import {
  createReflection,
  getDirection,
  getDistance,
  movePoint,
  normalizeAngle,
  ORIGIN,
  type Point,
} from '../../figures/geometry.js';
import {
  drawMotif,
  transformMotif,
  type Motif,
  type MotifElement,
} from '../../figures/motif.js';
import { arrangePanels } from '../../figures/panels.js';
import { renderFigure } from '../../figures/render.js';
import { pickOne, shuffleArray } from '../../random.js';
import { chooseGrid } from '../choices.js';
import { formatList, formatNumber, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import {
  describeCrease,
  drawCrease,
  drawFold,
  drawSector,
  listFolds,
  WHOLE_SHEET,
  type Fold,
  type Sector,
} from './folded-sheet.js';

const FOLD_COUNTS = { easy: 1, medium: 2, hard: 3 };
const UNIT = 10;
const HOLE_RADIUS = 6.5;
const MIN_CREASE_DISTANCE = 7;
const MIN_HOLE_DISTANCE = 14;
const OFFSETS = listIntegers(-4, 4).map(step => step * UNIT);
const LATTICE = OFFSETS.flatMap(x => OFFSETS.map((y): Point => [x, y]));

function measureCreaseDistance(point: Point, { start, width }: Sector): number {
  const angle = normalizeAngle(getDirection(ORIGIN, point) - start);
  const nearestAngle = Math.max(0, Math.min(angle, width - angle, 90));
  return getDistance(ORIGIN, point) * Math.sin((nearestAngle * Math.PI) / 180);
}

function findDistantSite(
  sites: Point[],
  takenSites: Point[],
): Point | undefined {
  return sites.find(site =>
    takenSites.every(taken => getDistance(site, taken) >= MIN_HOLE_DISTANCE),
  );
}

function unfoldHoles(holes: Motif, folds: Fold[]): Motif {
  return folds.reduceRight(
    (opened, { crease }) => [
      ...opened,
      ...transformMotif(opened, createReflection(crease)),
    ],
    holes,
  );
}

function describeHoles(holes: Motif): string {
  const describeHole = ({ position: [x, y], glyph, direction }: MotifElement) =>
    `(${formatNumber(x / UNIT)}, ${formatNumber(-y / UNIT)})${glyph === 'circle' ? '' : ` ${describeDirection(direction)}`}`;
  const describeAll = (glyph: MotifElement['glyph']) =>
    holes
      .filter(hole => hole.glyph === glyph)
      .map(describeHole)
      .sort()
      .join(' ');
  return `circles ${describeAll('circle')}; triangles ${describeAll('triangle')}`;
}

function drawOpenSheet(holes: Motif) {
  return [drawSector(WHOLE_SHEET), drawMotif(holes)];
}

// A sheet is folded twice, and a circle and a triangle are cut out. How does it look when opened?
function buildDraft(context: TemplateContext): Draft | null {
  const { classLevel, difficulty, random } = context;
  const start = pickOne(
    listIntegers(0, 315, classLevel === 6 ? 90 : 45),
    random,
  );
  const folds = listFolds(start, FOLD_COUNTS[difficulty]);
  const packet = { start, width: 360 / 2 ** folds.length };
  const sites = shuffleArray(
    LATTICE.filter(
      point => measureCreaseDistance(point, packet) >= MIN_CREASE_DISTANCE,
    ),
    random,
  );
  const triangleSite = pickOne(sites, random);
  const circleSite = findDistantSite(sites, [triangleSite]);
  const wrongSite =
    circleSite && findDistantSite(sites, [triangleSite, circleSite]);
  if (!wrongSite) {
    return null;
  }
  const heading = pickOne(listIntegers(0, 270, 90), random);
  const cutHoles = (direction: number, position: Point): Motif => [
    {
      glyph: 'circle',
      position,
      direction: 0,
      radius: HOLE_RADIUS,
      isShaded: true,
    },
    {
      glyph: 'triangle',
      position: triangleSite,
      direction,
      radius: HOLE_RADIUS,
      isShaded: true,
    },
  ];
  const holes = cutHoles(heading, circleSite);
  const packetPosition = describePosition(
    movePoint(ORIGIN, start + packet.width / 2, UNIT),
  );

  return {
    stem: 'A square sheet is folded as shown, and the two black shapes are cut out. How does it look when **unfolded**?',
    figure: renderFigure(
      arrangePanels(
        [...folds.map(drawFold), [drawSector(packet), drawMotif(holes)]],
        folds.length === 2 ? 3 : 2,
      ),
      `A sheet is folded along ${formatList(folds.map(describeCrease))} through its centre, towards the ${packetPosition}. Holes are given as (right, up) from the centre, with the way a triangle points. The cuts: ${describeHoles(holes)}.`,
    ),
    choices: chooseGrid(
      context,
      {
        right: heading,
        wrong: heading + 180,
        mistake:
          'The triangles point the wrong way. In the part that never moved, the triangle stays just as it was cut.',
      },
      {
        right: circleSite,
        wrong: wrongSite,
        mistake:
          'The circles are misplaced. Each copy is as far from the crease as the cut was.',
      },
      (direction, position) => {
        const opened = unfoldHoles(cutHoles(direction, position), folds);
        return renderFigure(drawOpenSheet(opened), describeHoles(opened));
      },
    ),
    steps: [
      `The cuts go through ${2 ** folds.length} layers, so each makes ${2 ** folds.length} holes.`,
      ...folds
        .toReversed()
        .map(
          fold =>
            `Open the fold along ${describeCrease(fold)}: every hole gains its mirror image across it.`,
        ),
    ],
    solutionFigure: renderFigure(
      [
        drawOpenSheet(unfoldHoles(holes, folds)),
        folds.map(fold => drawCrease({ ...fold, before: WHOLE_SHEET })),
      ],
      'The opened sheet, with the lines that its holes are mirrored in.',
    ),
  };
}

export const paperCutting: Template = {
  id: 'paper-cutting',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters('images-folding', 'paper-folding'),
  buildDraft,
};
