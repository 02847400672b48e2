import { drawGridLines } from '../../figures/cell-grid.js';
import { createScaling, type Point } from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawCircle,
  drawLabel,
  drawLine,
  type Drawing,
  type ShapeStyle,
} from '../../figures/shapes.js';
import { pickInteger, pickOne } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatCentimetres } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Distractor,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { formatTimes } from '../wording.js';

const COLUMN_COUNT = 12;
const ROW_COUNT = 12;
const CELL_SIZE = 18;
const locate = createScaling(CELL_SIZE);

/** In squares of the grid, with rows counted downwards. The screen is in the last column. */
interface Scene {
  lamp: Point;
  cardColumn: number;
  cardTop: number;
  cardHeight: number;
}

function drawScene(
  { lamp, cardColumn, cardTop, cardHeight }: Scene,
  additions: Drawing,
): Drawing {
  const drawSegment = (from: Point, to: Point, style: ShapeStyle) =>
    drawLine([locate(from), locate(to)], style);
  return [
    drawGridLines(COLUMN_COUNT, ROW_COUNT, CELL_SIZE, 0.6),
    drawSegment([COLUMN_COUNT, 0], [COLUMN_COUNT, ROW_COUNT], {}),
    additions,
    drawSegment([cardColumn, cardTop], [cardColumn, cardTop + cardHeight], {
      stroke: PALETTE.primary,
      strokeWidth: 5,
    }),
    drawCircle(locate(lamp), 6, { fill: PALETTE.glow }),
    drawLabel(locate([COLUMN_COUNT + 0.8, ROW_COUNT / 2]), 'Screen', {
      isVertical: true,
      isLight: true,
    }),
  ];
}

// A card 2 squares tall stands a third of the way from a lamp to a screen. How tall is its shadow?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const [factor, cardDistance] = [
    difficulty === 'easy' ? 2 : pickOne([2, 3, 4], random),
    pickInteger(2, 6, random),
  ];
  const cardHeight = pickInteger(2, 5, random);
  const lamp: Point = [
    COLUMN_COUNT - factor * cardDistance,
    pickInteger(3, 9, random),
  ];
  const scene = {
    lamp,
    cardColumn: lamp[0] + cardDistance,
    cardTop: lamp[1] - pickInteger(0, cardHeight, random),
    cardHeight,
  };
  const shadowTop = lamp[1] + factor * (scene.cardTop - lamp[1]);
  const shadowHeight = factor * cardHeight;
  if (lamp[0] < 0 || shadowTop < 0 || shadowTop + shadowHeight > ROW_COUNT) {
    return null;
  }
  const asksForLit = difficulty === 'hard';
  const squareSize = pickOne([2, 3, 4, 5, 10], random);
  const toAnswer = (height: number) =>
    squareSize * (asksForLit ? ROW_COUNT - height : height);
  const distractors: Distractor<number>[] = [
    [
      cardHeight,
      'Light spreads out from a small lamp, so the shadow is taller than the card.',
    ],
    [shadowHeight - cardHeight, 'That is only the extra height of the shadow.'],
    [
      shadowHeight + cardHeight,
      'The shadow already includes the part straight behind the card.',
    ],
    [
      cardHeight + COLUMN_COUNT - scene.cardColumn,
      'The distance to the screen is not added to the height.',
    ],
    [
      (factor + 2) * cardHeight,
      'That spreads the rays too widely. Draw them through the ends of the card.',
    ],
    ...[-2, -1, 1].map(
      offset =>
        [
          shadowHeight + offset,
          'That bends a ray. Keep each one straight from the lamp to the screen.',
        ] as const,
    ),
  ];
  const shadowEnds = [shadowTop, shadowTop + shadowHeight].map(row =>
    locate([COLUMN_COUNT, row]),
  );

  return {
    stem: `A tiny lamp shines past an upright card onto a screen. Each square is ${squareSize} cm wide. ${asksForLit ? 'How much of the screen’s height is **lit**?' : 'How tall is the **shadow**?'}`,
    figure: renderFigure(
      drawScene(scene, []),
      `On a grid, a card ${cardHeight} squares tall stands ${cardDistance} squares from a lamp. A screen ${ROW_COUNT} squares tall stands ${factor * cardDistance} squares from the lamp, and catches the whole shadow.`,
    ),
    choices: chooseNumbers(
      context,
      toAnswer(shadowHeight),
      [
        // This equals the key, and is dropped, if the shadow is asked for.
        [
          squareSize * shadowHeight,
          'That is the height of the shadow, not of the lit part.',
        ],
        ...distractors.map(([height, mistake]): Distractor<number> => [
          toAnswer(height),
          mistake,
        ]),
      ],
      { format: formatCentimetres },
    ),
    steps: [
      'Light travels in straight lines, so draw a ray from the lamp past each end of the card.',
      `The screen is ${formatTimes(factor)} as far away as the card, so the shadow is ${factor} × ${cardHeight} = ${shadowHeight} squares tall.`,
      ...(asksForLit
        ? [
            `That leaves ${ROW_COUNT} − ${shadowHeight} = ${ROW_COUNT - shadowHeight} squares lit.`,
          ]
        : []),
      `At ${squareSize} cm a square, that is **${toAnswer(shadowHeight)} cm**.`,
    ],
    solutionFigure: renderFigure(
      drawScene(scene, [
        shadowEnds.map(end =>
          drawLine([locate(lamp), end], { stroke: PALETTE.ray }),
        ),
        drawLine(shadowEnds, { strokeWidth: 6 }),
      ]),
      'Two rays graze the card, and the shadow lies between them.',
    ),
  };
}

export const cardShadow: Template = {
  id: 'card-shadow',
  format: 'direct',
  hasFigure: true,
  limitsClosestPairKeys: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'science-6-light': 'shadows',
    'science-7-1-11': 'shadows',
  },
  buildDraft,
};
