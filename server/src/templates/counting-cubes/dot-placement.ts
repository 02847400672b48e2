import { createScaling } from '../../figures/geometry.js';
import { PALETTE, type Color } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import { drawDot, transformDrawing } from '../../figures/shapes.js';
import { pickSeveral } from '../../random.js';
import { chooseOptions } from '../choices.js';
import { formatList } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import {
  describeOutlines,
  drawOutlines,
  findDeepestPoint,
  OUTLINE_NAMES,
  pickOutlines,
  type Outline,
  type Region,
} from './overlapping-shapes.js';

/** A region counts as present above the first clearance, and as absent below the second. */
const CLEARANCES = { present: 5, absent: -2 };
const MAX_ARRANGEMENT_COUNT = 80;
const STEM_SCALE = 1.5;

const PAIR_REGIONS: Region[] = [
  [true, true, false],
  [true, false, true],
  [false, true, true],
];
const SHARED_REGION: Region = [true, true, true];

function describeRegion(region: Region): string {
  const names = OUTLINE_NAMES.filter((_, index) => region[index]).map(
    name => `the ${name}`,
  );
  return region.every(Boolean)
    ? 'inside all three shapes'
    : `inside ${formatList(names)} only`;
}

function drawWithDots(outlines: Outline[], regions: Region[], fill: Color) {
  const dots = regions.map(region =>
    drawDot(findDeepestPoint(outlines, region).point, 3, fill),
  );
  return transformDrawing(
    [drawOutlines(outlines), dots],
    createScaling(STEM_SCALE),
  );
}

function renderOutlines(outlines: Outline[]) {
  return renderFigure(drawOutlines(outlines), describeOutlines(outlines));
}

/** Samples arrangements until two have every region and three lack exactly one. */
function findArrangements(regions: Region[], { random }: TemplateContext) {
  const complete: Outline[][] = [];
  const incomplete: { outlines: Outline[]; absentRegion: Region }[] = [];
  for (
    let count = 0;
    count < MAX_ARRANGEMENT_COUNT &&
    (complete.length < 2 || incomplete.length < 3);
    count++
  ) {
    const outlines = pickOutlines(random);
    const [absent, ...otherAbsent] = regions
      .map(region => ({ region, ...findDeepestPoint(outlines, region) }))
      .filter(({ clearance }) => clearance < CLEARANCES.present);
    if (!absent) {
      complete.push(outlines);
    } else if (
      otherAbsent.length === 0 &&
      absent.clearance < CLEARANCES.absent
    ) {
      incomplete.push({ outlines, absentRegion: absent.region });
    }
  }
  return { complete, incomplete };
}

// A dot lies in the circle and the square, but not the triangle. Which figure has such a place?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const regions = [
    ...pickSeveral(PAIR_REGIONS, difficulty === 'hard' ? 2 : 1, random),
    ...(difficulty === 'medium' ? [SHARED_REGION] : []),
  ];
  const {
    complete: [example, key],
    incomplete,
  } = findArrangements(regions, context);
  if (!example || !key) {
    return null;
  }
  const conditions = regions
    .map(region => `a dot ${describeRegion(region)}`)
    .join(', and ');

  return {
    stem: `In which figure can ${regions.length === 1 ? 'a dot' : 'both dots'} be placed **inside just the same shapes** as here?`,
    figure: renderFigure(
      drawWithDots(example, regions, PALETTE.ink),
      `A circle, a square and a triangle overlap. There is ${conditions}. Each option gives its shapes’ widths, and their centres as (right, up).`,
    ),
    choices: chooseOptions(
      context,
      renderOutlines(key),
      incomplete
        .slice(0, 3)
        .map(({ outlines, absentRegion }): Distractor => [
          renderOutlines(outlines),
          `That figure has no place ${describeRegion(absentRegion)}.`,
        ]),
    ),
    steps: [
      `The question shows ${conditions}.`,
      'Look for each such place in the options. Only one figure has room for every dot.',
    ],
    solutionFigure: renderFigure(
      drawWithDots(key, regions, PALETTE.solution),
      'The right figure, with the dots in place.',
    ),
  };
}

export const dotPlacement: Template = {
  id: 'dot-placement',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters('counting-cubes', 'dot-placement'),
  buildDraft,
};
