import {
  createReflection,
  createRotation,
  type Transform,
} from '../../figures/geometry.js';
import {
  describeMotif,
  drawMotif,
  transformMotif,
  type Motif,
} from '../../figures/motif.js';
import {
  arrangePanels,
  drawPanel,
  drawSolutionPanel,
  drawUnknownPanel,
} from '../../figures/panels.js';
import { renderFigure } from '../../figures/render.js';
import { drawArrow, type Drawing } from '../../figures/shapes.js';
import { pickOne } from '../../random.js';
import { chooseGrid } from '../choices.js';
import { pickMotif, renderMotif } from '../motifs.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

interface Move {
  transform: Transform;
  name: string;
}

interface Rule {
  /** Applied to the positions of the shapes. */
  move: Move;
  /** Applied to the way that each shape points. */
  turn: Move;
  swapsShading: boolean;
}

const TURNS: Move[] = [
  { transform: createRotation(-90), name: 'turned 90° clockwise' },
  { transform: createRotation(90), name: 'turned 90° anticlockwise' },
  { transform: createRotation(180), name: 'turned through 180°' },
];
const FLIPS: Move[] = [
  { transform: createReflection(90), name: 'flipped from left to right' },
  { transform: createReflection(0), name: 'flipped from top to bottom' },
];

function applyRule(motif: Motif, { move, turn, swapsShading }: Rule): Motif {
  return transformMotif(motif, move.transform, turn.transform).map(element => ({
    ...element,
    isShaded: element.isShaded !== swapsShading,
  }));
}

function pickRule({ difficulty, random }: TemplateContext): Rule {
  const move = pickOne([...TURNS, ...FLIPS], random);
  const turn =
    difficulty === 'hard'
      ? pickOne(
          TURNS.filter(other => other !== move),
          random,
        )
      : move;
  return { move, turn, swapsShading: difficulty !== 'easy' };
}

function describeRule({ move, turn, swapsShading }: Rule): string[] {
  return [
    move === turn
      ? `In the top row, the whole figure is ${move.name}.`
      : `In the top row, the layout is ${move.name}, while each shape is ${turn.name}.`,
    ...(swapsShading
      ? ['Black shapes become white, and white shapes black.']
      : []),
  ];
}

/** Shapes that all point along one line would not show whether they were turned or flipped. */
function hasCrossedDirections(motif: Motif): boolean {
  return new Set(motif.map(({ direction }) => direction % 180)).size > 1;
}

function arrangeRows(rows: [Drawing, Drawing][]): Drawing {
  return arrangePanels(
    rows.flatMap(([from, to]) => [from, drawArrow([-24, 0], [24, 0]), to]),
    3,
  );
}

// The top figure is turned 90° and its shading swapped. Do the same to the bottom figure.
function buildDraft(context: TemplateContext): Draft | null {
  const { classLevel, random } = context;
  const example = pickMotif(context, 2, classLevel === 8 ? 4 : 3);
  const subject = pickMotif(
    context,
    2,
    example.length,
    example.map(element => element.position),
  );
  if (!hasCrossedDirections(example)) {
    return null;
  }
  const rule = pickRule(context);
  const pickOtherMove = (move: Move) =>
    pickOne(
      [...TURNS, ...FLIPS].filter(other => other !== move),
      random,
    );
  const [result, key] = [applyRule(example, rule), applyRule(subject, rule)];
  const drawMotifPanel = (motif: Motif) => drawPanel(drawMotif(motif));

  return {
    stem: 'The figure in the top row changes by a rule. What does the **same rule** give in the bottom row?',
    figure: renderFigure(
      arrangeRows([
        [drawMotifPanel(example), drawMotifPanel(result)],
        [drawMotifPanel(subject), drawUnknownPanel()],
      ]),
      `Top row: ${describeMotif(example)}. It becomes: ${describeMotif(result)}. Bottom row: ${describeMotif(subject)}.`,
    ),
    choices: chooseGrid(
      context,
      {
        right: rule.move,
        wrong: pickOtherMove(rule.move),
        mistake: `The shapes are in the wrong corners: the layout should be ${rule.move.name}.`,
      },
      {
        right: rule.turn,
        wrong: pickOtherMove(rule.turn),
        mistake: `The shapes point the wrong way: each should be ${rule.turn.name}.`,
      },
      (move, turn) => renderMotif(applyRule(subject, { ...rule, move, turn })),
    ),
    steps: [
      ...describeRule(rule),
      `The same change in the bottom row gives: ${describeMotif(key)}.`,
    ],
    solutionFigure: renderFigure(
      arrangeRows([
        [drawMotifPanel(subject), drawSolutionPanel(drawMotif(key))],
      ]),
      'The bottom row, completed.',
    ),
  };
}

export const figureAnalogy: Template = {
  id: 'figure-analogy',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters(
    'figure-patterns',
    'figure-analogies',
  ),
  buildDraft,
};
