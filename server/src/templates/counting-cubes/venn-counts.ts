import { movePoint, ORIGIN, type Point } from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawCircle,
  drawDot,
  drawLabel,
  type Drawing,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickOne, pickSeveral, shuffleArray } from '../../random.js';
import { sumBy } from '../../sum-by.js';
import { chooseNumbers } from '../choices.js';
import { formatList, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { capitalize } from '../wording.js';

interface Region {
  /** The names of the circles that hold the region. */
  sets: string[];
  position: Point;
  count: number;
}

interface Condition {
  wording: string;
  holds: (sets: string[]) => boolean;
}

const SETTINGS = [
  { verb: 'play', sets: ['chess', 'cricket', 'hockey', 'kabaddi', 'tennis'] },
  { verb: 'speak', sets: ['Hindi', 'Tamil', 'Bangla', 'Marathi', 'Urdu'] },
  { verb: 'learn', sets: ['music', 'dance', 'yoga', 'drama', 'karate'] },
];
const CIRCLE = { radius: 54, offset: 32 };
const CIRCLE_DIRECTIONS = [150, 30, 270];
const CIRCLE_FILLS = [PALETTE.darkFill, PALETTE.unknown, PALETTE.water];
const NAME_POSITIONS: Point[] = [
  [-62, -82],
  [62, -82],
  [0, 99],
];

function listRegions(names: string[], counts: number[]): Region[] {
  const singles = CIRCLE_DIRECTIONS.map((direction, index) => ({
    sets: [getEntry(names, index)],
    position: movePoint(ORIGIN, direction, 62),
  }));
  const pairs = CIRCLE_DIRECTIONS.map((direction, index) => ({
    sets: names.toSpliced(index, 1),
    position: movePoint(ORIGIN, direction, -40),
  }));
  return [...singles, ...pairs, { sets: names, position: ORIGIN }].map(
    (region, index) => ({ ...region, count: getEntry(counts, index) }),
  );
}

function listConditions(
  names: string[],
): Record<TemplateContext['difficulty'], Condition[]> {
  const [first, second, third] = [
    getEntry(names, 0),
    getEntry(names, 1),
    getEntry(names, 2),
  ];
  return {
    easy: [
      { wording: `${first} only`, holds: sets => sets.join() === first },
      {
        wording: `${first} and ${second}, but not ${third}`,
        holds: sets => sets.length === 2 && !sets.includes(third),
      },
    ],
    medium: [
      {
        wording: `both ${first} and ${second}`,
        holds: sets => sets.includes(first) && sets.includes(second),
      },
      {
        wording: `${first} but not ${second}`,
        holds: sets => sets.includes(first) && !sets.includes(second),
      },
      { wording: first, holds: sets => sets.includes(first) },
    ],
    hard: [
      { wording: 'exactly two of the three', holds: sets => sets.length === 2 },
      { wording: 'at least two of the three', holds: sets => sets.length >= 2 },
      {
        wording: `${first} or ${second}, but not ${third}`,
        holds: sets => !sets.includes(third),
      },
    ],
  };
}

function describeRegion({ sets }: Region): string {
  return sets.length === 3 ? 'all three' : `${formatList(sets)} only`;
}

function drawDiagram(
  names: string[],
  regions: Region[],
  highlighted: Region[],
): Drawing {
  return [
    CIRCLE_DIRECTIONS.map((direction, index) => [
      drawCircle(movePoint(ORIGIN, direction, CIRCLE.offset), CIRCLE.radius, {
        fill: CIRCLE_FILLS[index],
        fillOpacity: 0.4,
      }),
      drawLabel(
        getEntry(NAME_POSITIONS, index),
        capitalize(getEntry(names, index)),
      ),
    ]),
    highlighted.map(({ position }) => drawDot(position, 13, PALETTE.leaf)),
    regions.map(region => drawLabel(region.position, region.count)),
  ];
}

// Three circles show who plays chess, hockey and tennis. How many play exactly two?
function buildDraft(context: TemplateContext): Draft {
  const { difficulty, random } = context;
  const { verb, sets } = pickOne(SETTINGS, random);
  const names = pickSeveral(sets, 3, random);
  const regions = listRegions(
    names,
    pickSeveral(listIntegers(2, 24), 7, random),
  );
  const { wording, holds } = pickOne(
    listConditions(shuffleArray(names, random))[difficulty],
    random,
  );
  const counted = regions.filter(region => holds(region.sets));
  const key = sumBy(counted, region => region.count);
  const distractors = regions.flatMap((region): Distractor<number>[] =>
    counted.includes(region)
      ? [
          [
            key - region.count,
            `That leaves out the ${region.count} who ${verb} ${describeRegion(region)}.`,
          ],
        ]
      : [
          [
            key + region.count,
            `That also counts the ${region.count} who ${verb} ${describeRegion(region)}.`,
          ],
          [
            region.count,
            `${region.count} is the number who ${verb} ${describeRegion(region)}.`,
          ],
        ],
  );

  return {
    stem: `The diagram shows what the children of a club ${verb}. How many ${verb} **${wording}**?`,
    figure: renderFigure(
      drawDiagram(names, regions, []),
      `Three overlapping circles show these counts: ${regions.map(region => `${region.count} in ${describeRegion(region)}`).join('; ')}.`,
    ),
    choices: chooseNumbers(context, key, distractors),
    steps: [
      `Find every region that fits: ${counted.map(describeRegion).join('; ')}.`,
      counted.length === 1
        ? `It holds **${key}**.`
        : `${counted.map(region => region.count).join(' + ')} = **${key}**.`,
    ],
    solutionFigure: renderFigure(
      drawDiagram(names, regions, counted),
      'The diagram, with the numbers that count picked out.',
    ),
  };
}

export const vennCounts: Template = {
  id: 'venn-counts',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    ...mapReasoningChapters('counting-cubes', 'venn-diagrams'),
    'reasoning-8-puzzles': 'counting-three',
  },
  buildDraft,
};
