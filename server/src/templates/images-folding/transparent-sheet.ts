import { describePosition } from '../../figures/compass.js';
import {
  createReflection,
  createRotation,
  movePoint,
  ORIGIN,
  type Point,
} from '../../figures/geometry.js';
import {
  describeGlyph,
  describeMotif,
  drawMotif,
  transformMotif,
  type Motif,
} from '../../figures/motif.js';
import { drawPanel } from '../../figures/panels.js';
import { renderFigure } from '../../figures/render.js';
import { pickOne, shuffleArray } from '../../random.js';
import { chooseGrid } from '../choices.js';
import {
  describeCell,
  listCellCenters,
  pickMotif,
  setDirection,
} from '../motifs.js';
import {
  ALL_DIFFICULTIES,
  mapReasoningChapters,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { drawCrease, drawSector, listFolds } from './folded-sheet.js';

const GRID_SIZE = 4;
const MOVING_COUNTS = { easy: 1, medium: 2, hard: 3 };

function describeSheet(motif: Motif): string {
  return describeMotif(motif, point => describeCell(point, GRID_SIZE));
}

// A clear sheet has an arrow on its left half and a dome on its right. The left half is folded over.
function buildDraft(context: TemplateContext): Draft | null {
  const { classLevel, difficulty, random } = context;
  const start = pickOne(
    classLevel === 6 ? [90, 270] : [0, 90, 180, 270],
    random,
  );
  const [fold] = listFolds(start, 1);
  const reflect = createReflection(start);
  const keptCells = listCellCenters(GRID_SIZE)
    .filter(([, y]) => y < 0)
    .map(createRotation(start));
  const movingCount = MOVING_COUNTS[difficulty];
  const cells = shuffleArray(keptCells, random);
  const folded = pickMotif(
    context,
    GRID_SIZE,
    movingCount + 2,
    cells.slice(0, movingCount + 2),
  );
  const unfolded = [
    ...transformMotif(folded.slice(0, movingCount), reflect),
    ...folded.slice(movingCount),
  ];
  const [[original], shifted] = [unfolded, folded[movingCount - 1]];
  const [flipped] = folded;
  const wrongCell = cells.at(-1);
  if (!fold || !original || !flipped || !shifted || !wrongCell) {
    return null;
  }
  const describeSide = (turn: number) =>
    describePosition(movePoint(ORIGIN, start + turn, 10));
  const [keptSide, movingSide] = [describeSide(90), describeSide(270)];
  const moveShifted = (position: Point) =>
    folded.map(element =>
      element === shifted ? { ...element, position } : element,
    );
  const renderFolded = (motif: Motif) =>
    renderFigure(
      [drawSector(fold.after), drawMotif(motif)],
      describeSheet(motif),
    );

  return {
    stem: `This sheet is transparent. How does it look when its **${movingSide} half** is folded over along the dashed line?`,
    figure: renderFigure(
      [drawPanel(drawMotif(unfolded)), drawCrease(fold)],
      `A square of four rows and four columns, halved by a dashed line: ${describeSheet(unfolded)}.`,
    ),
    choices: chooseGrid(
      context,
      {
        right: flipped.direction,
        wrong: original.direction,
        mistake: `The ${describeGlyph(flipped)} has been slid across, but folding also flips it.`,
      },
      {
        right: shifted.position,
        wrong: wrongCell,
        mistake: `The ${describeGlyph(shifted)} should land straight across the fold, as far from it as before.`,
      },
      (direction, position) =>
        renderFolded(setDirection(moveShifted(position), 0, direction)),
    ),
    steps: [
      `The shapes on the ${keptSide} half stay as they are.`,
      `Each shape on the ${movingSide} half lands where its mirror image in the dashed line would be.`,
    ],
    solutionFigure: renderFolded(folded),
  };
}

export const transparentSheet: Template = {
  id: 'transparent-sheet',
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: mapReasoningChapters(
    'images-folding',
    'transparent-sheets',
  ),
  buildDraft,
};
