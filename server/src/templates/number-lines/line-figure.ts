import { drawGapArcs, drawNumberLine } from '../../figures/number-line.js';
import { renderFigure } from '../../figures/render.js';
import { formatList } from '../numbers.js';
import type { TemplateContext } from '../template.js';

export const GAP_COUNT = 12;

/** Two labelled marks: `start`, and the mark `gapCount` gaps of `step` to its right. */
interface Scale {
  start: number;
  step: number;
  gapCount: number;
}

export interface NumberKind {
  pickScale: (context: TemplateContext) => Scale;
  format: (value: number) => string;
  isPlausible: (value: number) => boolean;
}

export interface Line extends Scale, NumberKind {
  startIndex: number;
}

/** Labels the mark at each of `offsets`, the gaps from `start`, with its number. */
function labelMarks(
  { start, step, startIndex, format }: Line,
  offsets: number[],
) {
  return offsets.map(offset => ({
    index: startIndex + offset,
    text: format(start + offset * step),
  }));
}

/** @param offsets The gaps from `start` to P and then Q, negative to the left. */
export function renderLineFigures(line: Line, offsets: number[]) {
  const values = labelMarks(line, [0, line.gapCount]);
  const answers = labelMarks(line, offsets);
  const points = answers.map(({ index }, order) => ({
    index,
    text: 'PQ'.charAt(order),
  }));
  const positions = [...values, ...points].map(
    ({ index, text }) => `${text} is at mark ${index + 1}`,
  );
  const indexes = [line.startIndex, ...points.map(({ index }) => index)];
  return {
    figure: renderFigure(
      drawNumberLine(GAP_COUNT, values, points),
      `A number line has ${GAP_COUNT + 1} equally spaced marks. Counting from the left, ${formatList(positions)}.`,
    ),
    solutionFigure: renderFigure(
      [
        drawGapArcs(GAP_COUNT, Math.min(...indexes), Math.max(...indexes)),
        drawNumberLine(GAP_COUNT, values, answers),
      ],
      `The number line, with a hop over each gap from ${line.format(line.start)} to ${formatList(answers.map(({ text }) => text))}.`,
    ),
  };
}
