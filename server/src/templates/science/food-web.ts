import type { Point } from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawArrow,
  drawLabel,
  drawRectangle,
  type Drawing,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne, pickSeveral } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatList } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

/** Rows of a web from the producers up, and what each animal eats in the row below. */
interface Habitat {
  rows: string[][];
  diets: Record<string, string[]>;
}

type Link = readonly [food: string, eater: string];

const HABITATS: Habitat[] = [
  {
    rows: [
      ['Grass', 'Wheat'],
      ['Cricket', 'Rat', 'Hare'],
      ['Frog', 'Snake', 'Fox'],
      ['Eagle'],
    ],
    diets: {
      Cricket: ['Grass', 'Wheat'],
      Rat: ['Grass', 'Wheat'],
      Hare: ['Grass', 'Wheat'],
      Frog: ['Cricket'],
      Snake: ['Rat', 'Hare'],
      Fox: ['Rat', 'Hare'],
      Eagle: ['Frog', 'Snake', 'Fox'],
    },
  },
  {
    rows: [
      ['Algae', 'Weeds'],
      ['Larva', 'Tadpole', 'Snail'],
      ['Frog', 'Fish', 'Crab'],
      ['Heron'],
    ],
    diets: {
      Larva: ['Algae'],
      Tadpole: ['Algae', 'Weeds'],
      Snail: ['Algae', 'Weeds'],
      Frog: ['Larva', 'Snail'],
      Fish: ['Larva', 'Tadpole', 'Snail'],
      Crab: ['Tadpole', 'Snail'],
      Heron: ['Frog', 'Fish', 'Crab'],
    },
  },
];
const BOX = { width: 76, height: 26, pitchX: 96, pitchY: 62 };
const DROPPED_LINK_COUNTS = { easy: 3, medium: 2, hard: 1 };

/** Every chain that starts with `start` and ends at an animal that nothing eats. */
function listChains(start: string, links: Link[]): string[][] {
  const eaters = links
    .filter(([food]) => food === start)
    .map(([, eater]) => eater);
  return eaters.length === 0
    ? [[start]]
    : eaters.flatMap(eater =>
        listChains(eater, links).map(chain => [start, ...chain]),
      );
}

function drawWeb(
  { rows }: Habitat,
  links: Link[],
  highlighted: string[][],
): Drawing {
  const { width, height, pitchX, pitchY } = BOX;
  const centers = new Map(
    rows.flatMap((row, level) =>
      row.map((name, index): [string, Point] => [
        name,
        [(index - (row.length - 1) / 2) * pitchX, -level * pitchY],
      ]),
    ),
  );
  return [
    links.map(([food, eater]) => {
      const [[fromX, fromY], [toX, toY]] = [
        centers.get(food) ?? [0, 0],
        centers.get(eater) ?? [0, 0],
      ];
      const spread = (toX - fromX) / 7;
      const isHighlighted = highlighted.some(
        chain => chain.includes(food) && chain.includes(eater),
      );
      return drawArrow(
        [fromX + spread, fromY - height / 2 - 2],
        [toX - spread, toY + height / 2 + 3],
        isHighlighted
          ? { stroke: PALETTE.solution, strokeWidth: 3 }
          : { strokeWidth: 1.5 },
      );
    }),
    [...centers].map(([name, [x, y]]) => [
      drawRectangle([x - width / 2, y - height / 2], width, height, {
        fill: PALETTE.lightFill,
      }),
      drawLabel([x, y], name),
    ]),
  ];
}

// How many food chains of this web start with grass, or remain without the snakes?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, keyRank, random } = context;
  const habitat = pickOne(HABITATS, random);
  const allLinks = Object.entries(habitat.diets).flatMap(([eater, foods]) =>
    foods.map((food): Link => [food, eater]),
  );
  const dropped = pickSeveral(
    allLinks,
    // A key above three other counts needs a web with more chains.
    DROPPED_LINK_COUNTS[difficulty] +
      (keyRank === 3 ? -1 : pickInteger(0, 1, random)),
    random,
  );
  const links = allLinks.filter(link => !dropped.includes(link));
  const allChains = getEntry(habitat.rows, 0).flatMap(producer =>
    listChains(producer, links),
  );
  if (
    allChains.some(chain => chain.length < habitat.rows.length) ||
    habitat.rows.flat().some(name => !allChains.flat().includes(name))
  ) {
    return null;
  }
  const subject = pickOne(
    getEntry(
      habitat.rows,
      difficulty === 'easy' ? 0 : pickInteger(1, 2, random),
    ),
    random,
  );
  const chains = allChains.filter(
    chain => chain.includes(subject) === (difficulty !== 'hard'),
  );
  const key = chains.length;
  const distractors: Distractor<number>[] = [
    [allChains.length, 'That counts every chain in the web.'],
    [allChains.length - key, 'That counts just the other chains.'],
    [
      links.filter(link => link.includes(subject)).length,
      `That counts the arrows at “${subject}”, not whole chains.`,
    ],
    [
      links.filter(([food]) => food === subject).length,
      `That counts only the animals that eat “${subject}”. A chain can fork at other places too.`,
    ],
    [
      links.filter(([, eater]) => eater === subject).length,
      `That counts only the foods of “${subject}”. A chain can fork at other places too.`,
    ],
    ...[1, 2].map(
      count =>
        [
          key - count,
          `That misses ${count} of the chains. Follow every arrow at each fork.`,
        ] as const,
    ),
    ...[1, 2].map(
      count =>
        [
          key + count,
          `That is ${count} too many. A chain may only follow the arrows.`,
        ] as const,
    ),
  ];
  const condition = {
    easy: 'start with',
    medium: 'pass through',
    hard: 'do **not** pass through',
  }[difficulty];

  return {
    stem: `In this food web, how many food chains from a producer to the top animal ${condition} “${subject}”?`,
    figure: renderFigure(
      drawWeb(habitat, links, []),
      `A food web. ${Object.keys(habitat.diets)
        .map(
          name =>
            `${name} eats ${formatList(links.filter(([, eater]) => eater === name).map(([food]) => food))}.`,
        )
        .join(' ')}`,
    ),
    choices: chooseNumbers(context, key, distractors),
    steps: [
      'An arrow points from the food to its eater. Follow the arrows up, and take each fork in turn.',
      `The chains are: ${chains.map(chain => chain.join(' → ')).join('; ')}.`,
      `That makes **${key}**.`,
    ],
    solutionFigure: renderFigure(
      drawWeb(habitat, links, chains),
      'The web, with the arrows of those chains picked out.',
    ),
  };
}

export const foodWeb: Template = {
  id: 'food-web',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'science-7-forests-wastewater': 'food-chains',
    'science-8-1-12': 'food-chains',
  },
  buildDraft,
};
