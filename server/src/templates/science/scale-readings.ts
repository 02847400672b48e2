import { createTranslation } from '../../figures/geometry.js';
import { PALETTE } from '../../figures/palette.js';
import { renderFigure } from '../../figures/render.js';
import {
  drawCircle,
  drawLabel,
  drawLine,
  drawPolygon,
  drawRectangle,
  transformDrawing,
  type Drawing,
} from '../../figures/shapes.js';
import { pickInteger, pickOne } from '../../random.js';
import {
  chooseNumberGrid,
  getGridErrorSigns,
  isShortDecimal,
} from '../choices.js';
import { createUnitFormat, formatNumber, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';

interface Instrument {
  id: string;
  name: string;
  unit: string;
  topicIdsByChapterId: Template['topicIdsByChapterId'];
  /** The gaps between numbered marks. */
  intervals: number[];
  maxStartIndex: number;
  changeQuestion: string;
  /** Draws what points at `x`, above a scale that runs along y = 0. */
  drawIndicator: (x: number) => Drawing;
}

interface Scale {
  start: number;
  interval: number;
  divisionCount: number;
}

const INTERVAL_COUNT = 3;
const INTERVAL_WIDTH = 76;
const SCALE_WIDTH = INTERVAL_COUNT * INTERVAL_WIDTH;
const ROW_PITCH = 78;

const INSTRUMENTS: Instrument[] = [
  {
    id: 'thermometer-reading',
    name: 'thermometer',
    unit: '°C',
    topicIdsByChapterId: { 'science-6-1-7': 'laboratory-thermometer' },
    intervals: [5, 10],
    maxStartIndex: 7,
    changeQuestion:
      'A thermometer is read before (top) and after (bottom) some water is warmed. By how much does the temperature **rise**?',
    drawIndicator: x => [
      drawRectangle([-20, -14], SCALE_WIDTH + 32, 14, { fill: PALETTE.white }),
      drawCircle([-28, -7], 11, { fill: PALETTE.red }),
      drawRectangle([-21, -11], x + 21, 9, {
        fill: PALETTE.red,
        stroke: 'none',
      }),
    ],
  },
  {
    id: 'spring-balance-reading',
    name: 'spring balance',
    unit: 'N',
    topicIdsByChapterId: { 'science-8-1-5': 'spring-balance' },
    intervals: [1, 2, 5, 10],
    maxStartIndex: 0,
    changeQuestion:
      'A spring balance pulls a box over a smooth floor (top), and then over a rough one (bottom). How much **more** force is needed?',
    drawIndicator: x => [
      drawRectangle([-14, -24], SCALE_WIDTH + 28, 24, {
        fill: PALETTE.lightFill,
      }),
      drawLine(
        listIntegers(0, 12).map(turn => [
          -14 + ((x + 14) * turn) / 12,
          turn % 2 === 0 ? -13 : -20,
        ]),
        { strokeWidth: 1.5 },
      ),
      drawPolygon(
        [
          [x - 5, -13],
          [x + 5, -13],
          [x, -1],
        ],
        { fill: PALETTE.red, stroke: 'none' },
      ),
    ],
  },
  {
    id: 'ruler-reading',
    name: 'ruler',
    unit: 'cm',
    topicIdsByChapterId: { 'science-6-1-5': 'measuring-length' },
    intervals: [1],
    maxStartIndex: 12,
    changeQuestion:
      'A seedling is measured on Monday (top) and on Friday (bottom). The arrow marks its tip. How much has it **grown**?',
    drawIndicator: x => [
      drawLine([
        [-12, 0],
        [SCALE_WIDTH + 12, 0],
      ]),
      drawPolygon(
        [
          [x - 5, -14],
          [x + 5, -14],
          [x, -2],
        ],
        { fill: PALETTE.red, stroke: 'none' },
      ),
    ],
  },
];

function drawReading(
  { drawIndicator, unit }: Instrument,
  { start, interval, divisionCount }: Scale,
  tickIndex: number,
): Drawing {
  const getX = (index: number) => (index * INTERVAL_WIDTH) / divisionCount;
  return [
    drawIndicator(getX(tickIndex)),
    listIntegers(0, INTERVAL_COUNT * divisionCount).map(index =>
      drawLine(
        [
          [getX(index), 0],
          [getX(index), index % divisionCount === 0 ? 16 : 9],
        ],
        { strokeWidth: 1.2 },
      ),
    ),
    listIntegers(0, INTERVAL_COUNT).map(index =>
      drawLabel([index * INTERVAL_WIDTH, 27], start + index * interval),
    ),
    drawLabel([SCALE_WIDTH - INTERVAL_WIDTH / 2, 27], unit, { isLight: true }),
  ];
}

// A thermometer has 5 divisions between 20 and 30. What does it read?
function buildDraft(
  instrument: Instrument,
  context: TemplateContext,
): Draft | null {
  const { difficulty, random } = context;
  const interval = pickOne(instrument.intervals, random);
  const divisionCount =
    difficulty === 'easy'
      ? 10
      : pickOne(difficulty === 'medium' ? [5] : [5, 10], random);
  const scale = {
    start: interval * pickInteger(0, instrument.maxStartIndex, random),
    interval,
    divisionCount,
  };
  const division = interval / divisionCount;
  const pickTick = () =>
    pickInteger(1, INTERVAL_COUNT * divisionCount - 1, random);
  const ticks =
    difficulty === 'hard'
      ? [pickTick(), pickTick()].sort((first, second) => first - second)
      : [pickTick()];
  if (
    ticks.some(tick => tick % divisionCount === 0) ||
    new Set(ticks).size < ticks.length
  ) {
    return null;
  }
  const format = createUnitFormat(instrument.unit);
  const readTick = (tick: number) => scale.start + tick * division;
  const key = ticks.map(readTick).reduce((before, after) => after - before);
  const [markSign, divisionSign] = getGridErrorSigns(context);
  const [markSlip, divisionSlip] = [
    markSign * interval,
    divisionSign * division,
  ];
  if (key + Math.min(0, markSlip) + Math.min(0, divisionSlip) < division / 2) {
    return null;
  }
  const locateTick = (tick: number) => ({
    mark: readTick(tick - (tick % divisionCount)),
    count: tick % divisionCount,
  });

  return {
    stem:
      difficulty === 'hard'
        ? instrument.changeQuestion
        : `What is the reading on this ${instrument.name}?`,
    figure: renderFigure(
      ticks.map((tick, row) =>
        transformDrawing(
          drawReading(instrument, scale, tick),
          createTranslation(0, row * ROW_PITCH),
        ),
      ),
      `A scale is numbered every ${format(interval)}, with ${divisionCount} divisions between the numbers. ${ticks
        .map(locateTick)
        .map(
          ({ mark, count }) =>
            `A reading is at division ${count} after ${mark}.`,
        )
        .join(' ')}`,
    ),
    choices: chooseNumberGrid(
      context,
      {
        right: 0,
        wrong: markSlip,
        mistake:
          'That counts on from the wrong numbered mark. Start at the last number before the reading.',
      },
      {
        right: 0,
        wrong: divisionSlip,
        mistake:
          'That is one small division out. Count the gaps, not the marks.',
      },
      (first, second) => key + first + second,
      { format, isPlausible: isShortDecimal },
    ),
    steps: [
      `One small division is ${interval} ÷ ${divisionCount} = ${format(division)}.`,
      ...ticks.map(
        tick =>
          `${locateTick(tick).mark} + ${locateTick(tick).count} × ${formatNumber(division)} = ${format(readTick(tick))}.`,
      ),
      ...(difficulty === 'hard'
        ? [`The difference is **${format(key)}**.`]
        : []),
    ],
  };
}

export const scaleReadings: Template[] = INSTRUMENTS.map(instrument => ({
  id: instrument.id,
  format: 'direct',
  hasFigure: true,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: instrument.topicIdsByChapterId,
  buildDraft: context => buildDraft(instrument, context),
}));
