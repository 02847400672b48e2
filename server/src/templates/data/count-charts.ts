import { createCategoryPlot, drawBar } from '../../figures/axes.js';
import { listArcPoints, type Point } from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure, type RenderedFigure } from '../../figures/render.js';
import {
  drawCircle,
  drawLabel,
  drawPolygon,
  drawRectangle,
  type Drawing,
  type ShapeStyle,
} from '../../figures/shapes.js';
import { getEntry } from '../../get-entry.js';
import { listIntegers } from '../numbers.js';
import { ALL_DIFFICULTIES, type Template } from '../template.js';
import {
  askForDifference,
  askForShortfall,
  askWithoutScale,
  describeDays,
  MAX_STEP_COUNT,
  pickDailyCounts,
  SHORT_DAYS,
  type DailyCounts,
} from './daily-counts.js';

const SYMBOL_RADIUS = 11;
const SYMBOL_PITCH = 29;
const ROW_HEIGHT = 32;
const SYMBOL_STYLE: ShapeStyle = { fill: PALETTE.glow, strokeWidth: 1.5 };

const VARIANTS = {
  easy: askForDifference,
  medium: askForShortfall,
  hard: askWithoutScale,
};

function drawSymbols(symbolCount: number, y: number): Drawing {
  return listIntegers(1, Math.ceil(symbolCount)).map(number => {
    const center: Point = [number * SYMBOL_PITCH, y];
    return number <= symbolCount
      ? drawCircle(center, SYMBOL_RADIUS, SYMBOL_STYLE)
      : drawPolygon(
          listArcPoints(center, SYMBOL_RADIUS, 90, 180),
          SYMBOL_STYLE,
        );
  });
}

function renderPictograph(
  { setting, step, counts }: DailyCounts,
  hasScale: boolean,
): RenderedFigure {
  const keyY = (counts.length + 0.2) * ROW_HEIGHT;
  const keyText = `${hasScale ? step : '?'} ${setting.noun}`;
  return renderFigure(
    [
      drawLabel([75, -ROW_HEIGHT], setting.title),
      counts.map((count, row) => [
        drawRectangle([-45, (row - 0.5) * ROW_HEIGHT], 242, ROW_HEIGHT, {
          stroke: PALETTE.guide,
          strokeWidth: 1,
        }),
        drawLabel([-36, row * ROW_HEIGHT], getEntry(SHORT_DAYS, row), {
          anchor: 'start',
          isLight: true,
        }),
        drawSymbols(count / step, row * ROW_HEIGHT),
      ]),
      drawSymbols(1, keyY),
      drawLabel([SYMBOL_PITCH + 18, keyY], `= ${keyText}`, { anchor: 'start' }),
    ],
    `A pictograph of ${setting.noun} ${setting.verb}. The numbers of symbols are: ${describeDays(counts.map(count => count / step))}. One symbol stands for ${hasScale ? step : 'an unknown number of'} ${setting.noun}.`,
  );
}

function renderBarGraph(
  { setting, step, counts }: DailyCounts,
  hasScale: boolean,
): RenderedFigure {
  const { axes, locate } = createCategoryPlot(SHORT_DAYS, {
    title: setting.title,
    step,
    stepCount: MAX_STEP_COUNT,
    isUnnumbered: !hasScale,
  });
  return renderFigure(
    [axes, counts.map((count, index) => drawBar(locate([index, count]), 26))],
    `A bar graph of ${setting.noun} ${setting.verb}. In grid steps, the heights are: ${describeDays(counts.map(count => count / step))}. ${hasScale ? `One step stands for ${step}.` : 'The axis has no numbers.'}`,
  );
}

function createChartBuilder(
  stepName: string,
  renderChart: typeof renderBarGraph,
): Template['buildDraft'] {
  return context => {
    const data = pickDailyCounts(context.random);
    const draft = VARIANTS[context.difficulty](data, stepName, context);
    return draft?.choices
      ? { ...draft, figure: renderChart(data, context.difficulty !== 'hard') }
      : null;
  };
}

export const pictograph: Template = {
  id: 'pictograph',
  format: 'direct',
  hasFigure: true,
  limitsClosestPairKeys: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-6-1-4': 'pictographs' },
  buildDraft: createChartBuilder('symbol', renderPictograph),
};

export const barGraph: Template = {
  id: 'bar-graph',
  format: 'direct',
  hasFigure: true,
  limitsClosestPairKeys: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: { 'math-6-1-4': 'bar-graphs' },
  buildDraft: createChartBuilder('grid step', renderBarGraph),
};
