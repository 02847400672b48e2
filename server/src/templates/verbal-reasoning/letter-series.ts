import { getEntry } from '../../get-entry.js';
import { pickInteger, pickOne, pickSeveral } from '../../random.js';
import { chooseGrid, type GridAttribute } from '../choices.js';
import { formatList, listIntegers } from '../numbers.js';
import {
  ALL_DIFFICULTIES,
  type Draft,
  type Template,
  type TemplateContext,
} from '../template.js';
import { describeShift, getLetter } from './alphabet.js';

interface Track {
  start: number;
  shift: number;
  /** Added to the shift after each term. */
  growth: number;
}

const SHOWN_COUNT = 4;
const ORDINALS = ['first', 'second', 'third'];

function getTrackPosition(
  { start, shift, growth }: Track,
  index: number,
): number {
  return start + shift * index + (growth * index * (index - 1)) / 2;
}

function describeTrack({ shift, growth }: Track, trackIndex: number): string {
  const sizes = listIntegers(0, SHOWN_COUNT - 1).map(index =>
    Math.abs(shift + growth * index),
  );
  const moves =
    growth === 0
      ? `${describeShift(shift)} each time`
      : `${shift > 0 ? 'forward' : 'back'} by ${formatList(sizes)} places in turn`;
  return `The ${getEntry(ORDINALS, trackIndex)} letter moves ${moves}.`;
}

// AZ, CX, EV, GT, ?
function buildDraft(context: TemplateContext): Draft | null {
  const { classLevel, difficulty, random } = context;
  const trackCount = classLevel === 6 && difficulty !== 'hard' ? 2 : 3;
  const tracks = listIntegers(0, trackCount - 1).map((index): Track => {
    const sense = difficulty === 'easy' ? 1 : pickOne([-1, 1], random);
    const offset = pickInteger(0, 9, random);
    return {
      start: sense > 0 ? 1 + offset : 26 - offset,
      shift: sense * pickInteger(1, 4, random),
      growth: difficulty === 'hard' && index < 2 ? sense : 0,
    };
  });
  const key = tracks.map(track => getTrackPosition(track, SHOWN_COUNT));
  if (key.some(position => position < 1 || position > 26)) {
    return null;
  }
  const formatTerm = (positions: number[]) => positions.map(getLetter).join('');
  const terms = listIntegers(0, SHOWN_COUNT - 1).map(index =>
    formatTerm(tracks.map(track => getTrackPosition(track, index))),
  );
  const variedIndexes = pickSeveral([...tracks.keys()], 2, random);
  const buildOffset = (order: number): GridAttribute<number> => {
    const index = getEntry(variedIndexes, order);
    return {
      right: 0,
      wrong: pickOne([-1, 1], random),
      mistake: `One letter is a place out. ${describeTrack(getEntry(tracks, index), index)}`,
    };
  };

  return {
    stem: `Which group of letters comes next?\n\n${terms.join(', ')}, _____`,
    choices: chooseGrid(context, buildOffset(0), buildOffset(1), (...offsets) =>
      formatTerm(
        key.map(
          (position, index) =>
            position + (offsets[variedIndexes.indexOf(index)] ?? 0),
        ),
      ),
    ),
    steps: [
      ...tracks.map(describeTrack),
      `So the next group is **${formatTerm(key)}**.`,
    ],
  };
}

export const letterSeries: Template = {
  id: 'letter-series',
  format: 'fill_in_blank',
  hasFigure: false,
  difficulties: ALL_DIFFICULTIES,
  topicIdsByChapterId: {
    'reasoning-6-series': 'single-letter',
    'reasoning-7-series': 'three-letter',
    'reasoning-8-series': 'second-differences',
  },
  buildDraft,
};
