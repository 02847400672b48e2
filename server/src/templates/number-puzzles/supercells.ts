import { describeCellRows, drawCellRows } from '../../figures/number-cells.js';
import { renderFigure } from '../../figures/render.js';
import { pickSeveral } from '../../random.js';
import { chooseNumbers } from '../choices.js';
import { formatList, listIntegers, sumNumbers } from '../numbers.js';
import type { Draft, Template, TemplateContext } from '../template.js';

// What is the sum of the supercells of this row, or of this grid?
function buildDraft(context: TemplateContext): Draft | null {
  const { difficulty, random } = context;
  const [rowCount, columnCount] = difficulty === 'easy' ? [1, 7] : [3, 4];
  const values = pickSeveral(
    listIntegers(11, 79),
    rowCount * columnCount,
    random,
  );
  const rows = listIntegers(0, rowCount - 1).map(row =>
    values.slice(row * columnCount, (row + 1) * columnCount),
  );
  const cells = rows.flatMap((row, y) =>
    row.map((value, x) => ({
      value,
      rival: Math.max(
        row[x - 1] ?? 0,
        row[x + 1] ?? 0,
        rows[y - 1]?.[x] ?? 0,
        rows[y + 1]?.[x] ?? 0,
      ),
    })),
  );
  const peaks = cells
    .filter(({ value, rival }) => value > rival)
    .map(({ value }) => value);
  if (peaks.length < 3) {
    return null;
  }
  const key = sumNumbers(peaks);
  const texts = rows.map(row => row.map(String));
  return {
    stem: 'A supercell holds a greater number than every cell that shares a side with it. What is the **sum** of the numbers in the supercells?',
    figure: renderFigure(
      drawCellRows(texts, 40, 40),
      `A table of numbers. ${describeCellRows(texts)}`,
    ),
    choices: chooseNumbers(
      context,
      key,
      cells.map(({ value, rival }) =>
        value > rival
          ? [
              key - value,
              `That leaves out ${value}, which is greater than each of its neighbours.`,
            ]
          : [
              key + value,
              `That includes ${value}, which has the greater neighbour ${rival}.`,
            ],
      ),
    ),
    steps: [
      `Compare each cell with its neighbours, the end cells too. The supercells are ${formatList(peaks)}.`,
      `${peaks.join(' + ')} = **${key}**.`,
    ],
  };
}

export const supercells: Template = {
  id: 'supercells',
  format: 'direct',
  hasFigure: true,
  difficulties: ['easy', 'medium'],
  topicIdsByChapterId: { 'math-6-1-3': 'supercells' },
  buildDraft,
};
