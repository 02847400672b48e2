import { describePosition } from '../../figures/compass.js';
import {
  createReflection,
  createRotation,
  createScaling,
  createTranslation,
  movePoint,
  ORIGIN,
  type Point,
  type Transform,
} from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import {
  drawPanel,
  drawSolutionPanel,
  drawUnknownPanel,
  PANEL_SIZE,
} from '../../figures/panels.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawLine,
  drawPolygon,
  transformDrawing,
  type Drawing,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { pickBoolean, pickOne, pickSeveral } from '../../random.js';
import { chooseGrid } from '../choices.js';
import { formatList, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

/** One quarter of the pattern. */
interface Quarter {
  triangle: Point[];
  lines: Point[][];
}

const HALF = PANEL_SIZE / 2;
const PATTERN_SCALE = 0.85;
const IDENTITY = createRotation(0);

/** The corners and the middles of the sides, anticlockwise from the right. */
const EDGE_POINTS = listIntegers(0, 7).map(eighth =>
  movePoint(ORIGIN, 45 * eighth, eighth % 2 === 0 ? HALF : HALF * Math.SQRT2),
);

/** The transform of each quarter, anticlockwise from the top right. */
const SYMMETRIES = {
  mirror: {
    transforms: [
      IDENTITY,
      createReflection(90),
      createRotation(180),
      createReflection(0),
    ],
    rule: 'Each quarter is the mirror image of the quarter beside it.',
  },
  rotation: {
    transforms: [0, 90, 180, 270].map(createRotation),
    rule: 'Each quarter is the quarter before it, turned through 90° about the centre.',
  },
};

function transformQuarter(
  { triangle, lines }: Quarter,
  transform: Transform,
): Quarter {
  return {
    triangle: triangle.map(transform),
    lines: lines.map(line => line.map(transform)),
  };
}

function drawQuarter({ triangle, lines }: Quarter): Drawing {
  return [
    drawPolygon(triangle, { fill: PALETTE.darkFill }),
    lines.map(line => drawLine(line)),
  ];
}

function describeQuarter({ triangle, lines }: Quarter): string {
  const describePoints = (points: Point[]) =>
    formatList(points.map(describePosition));
  return [
    `shaded triangle joining the ${describePoints(triangle)}`,
    ...lines.map(line => `line joining the ${describePoints(line)}`),
  ].join('; ');
}

function pickQuarter({ difficulty, random }: TemplateContext): Quarter {
  const getEdgePoint = (eighth: number) => getEntry(EDGE_POINTS, eighth % 8);
  const eighths = pickSeveral(
    listIntegers(0, 7),
    difficulty === 'hard' ? 4 : 3,
    random,
  );
  const [wedge, starts] = [getEntry(eighths, 0), eighths.slice(1)];
  return {
    triangle: [ORIGIN, getEdgePoint(wedge), getEdgePoint(wedge + 1)],
    lines: starts.map(start => [
      getEdgePoint(start),
      getEdgePoint(start + (start % 2 === 0 ? 2 : 4)),
    ]),
  };
}

function arrangeQuarters(panels: Drawing[]): Drawing {
  return panels.map((panel, index) =>
    transformDrawing(
      panel,
      createTranslation(
        ...movePoint(ORIGIN, 45 + 90 * index, HALF * Math.SQRT2),
      ),
      createScaling(PATTERN_SCALE),
    ),
  );
}

// Three quarters of a pattern are mirror images of each other. Which is the fourth?
function buildDraft(context: TemplateContext): Draft {
  const { classLevel, difficulty, random } = context;
  const isRotation =
    difficulty === 'hard' ||
    (difficulty === 'medium' && (classLevel > 6 || pickBoolean(random)));
  const { transforms, rule } = isRotation
    ? SYMMETRIES.rotation
    : SYMMETRIES.mirror;
  const base = pickQuarter(context);
  const quarters = transforms.map(transform =>
    transformQuarter(base, transform),
  );
  const key = pickOne(quarters, random);
  const misturned = transformQuarter(
    key,
    createReflection(pickOne([0, 45, 90, 135], random)),
  );
  const drawPattern = (missingPanel: Drawing) =>
    arrangeQuarters(
      quarters.map(quarter =>
        quarter === key ? missingPanel : drawPanel(drawQuarter(quarter)),
      ),
    );
  const descriptions = quarters.map(
    (quarter, index) =>
      `Quarter at the ${describePosition(movePoint(ORIGIN, 45 + 90 * index, HALF))}: ${quarter === key ? 'missing' : describeQuarter(quarter)}.`,
  );

  return {
    stem: 'Which figure completes the pattern?',
    figure: renderFigure(
      drawPattern(drawUnknownPanel()),
      descriptions.join(' '),
    ),
    choices: chooseGrid(
      context,
      {
        right: key.triangle,
        wrong: misturned.triangle,
        mistake:
          'The shaded triangle is flipped. Follow it from quarter to quarter.',
      },
      {
        right: key.lines,
        wrong: misturned.lines,
        mistake:
          'A line is out of place. Follow its ends from quarter to quarter.',
      },
      (triangle, lines) => {
        const quarter = { triangle, lines };
        return renderFigure(
          drawPanel(drawQuarter(quarter)),
          describeQuarter(quarter),
        );
      },
    ),
    steps: [
      rule,
      'Follow the shaded triangle, and then each line, into the missing quarter.',
    ],
    solutionFigure: renderFigure(
      drawPattern(drawSolutionPanel(drawQuarter(key))),
      'The whole pattern.',
    ),
  };
}

export const patternCompletion: Template = {
  id: 'pattern-completion',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters(
    'figure-patterns',
    'pattern-completion',
  ),
  buildDraft,
};
