import { test } from 'vitest';
import { sumBy } from '../../../src/sum-by.js';
import { averageAchievers } from '../../../src/templates/data/average-achievers.js';
import {
  barGraph,
  pictograph,
} from '../../../src/templates/data/count-charts.js';
import { dotPlot } from '../../../src/templates/data/dot-plot.js';
import { doubleBarGraph } from '../../../src/templates/data/double-bar-graph.js';
import { lineGraph } from '../../../src/templates/data/line-graph.js';
import { linearGraph } from '../../../src/templates/data/linear-graph.js';
import { pieChart } from '../../../src/templates/data/pie-chart.js';
import { probabilityAchievers } from '../../../src/templates/data/probability-achievers.js';
import { scaleAchievers } from '../../../src/templates/data/scale-achievers.js';
import { spinner } from '../../../src/templates/data/spinner.js';
import { listIntegers, sumNumbers } from '../../../src/templates/numbers.js';
import { measureSector } from '../../support/measured-picture.js';
import {
  expectOracleToFindKey,
  findByPhrase,
  matchNumber,
  parseNumbers,
} from '../../support/oracle.js';
import { expectPartsToPass } from '../../support/part-oracle.js';
import { getCentroid, readPicture } from '../../support/picture.js';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

const findMedian = values => {
  const sorted = values.toSorted((first, second) => first - second);
  while (sorted.length > 2) {
    sorted.pop();
    sorted.shift();
  }
  return sumNumbers(sorted) / sorted.length;
};

/** Converts a drawn y to a value by the top number of the vertical axis, or leaves it unscaled. */
function createValueReader({ labels }) {
  const top = labels.findLast(
    ({ text, position }) => position[0] < 0 && /^\d+$/.test(text),
  );
  return y => (top ? (y * Number(top.text)) / top.position[1] : -y);
}

function readBars(picture) {
  return picture.polygons
    .filter(({ points }) => points[2][1] === 0)
    .map(({ points }) => createValueReader(picture)(points[0][1]));
}

function readDots(picture) {
  return picture.circles.map(({ center }) =>
    createValueReader(picture)(center[1]),
  );
}

function readSymbols({ circles, polygons, labels }) {
  const step = parseNumbers(labels.at(-1).text)[0] ?? 1;
  return WEEKDAYS.map(day => {
    const [, y] = labels.find(({ text }) => day.startsWith(text)).position;
    const isInRow = point => Math.abs(point[1] - y) < 5;
    const halves = polygons.filter(
      ({ points }) => points.length > 4 && isInRow(getCentroid(points)),
    );
    return (
      step *
      (circles.filter(({ center }) => isInRow(center)).length +
        halves.length / 2)
    );
  });
}

function listNamedDays(stem) {
  return (stem.match(new RegExp(WEEKDAYS.join('|'), 'g')) ?? []).map(day =>
    WEEKDAYS.indexOf(day),
  );
}

test.each([
  [pictograph.id, pictograph, readSymbols],
  [barGraph.id, barGraph, readBars],
  [lineGraph.id, lineGraph, readDots],
])('the key of %s follows from the drawn values', (_, template, readValues) => {
  expectOracleToFindKey(template, ({ stem, figure }) => {
    const values = readValues(readPicture(figure));
    const [first, second] = listNamedDays(stem).map(day => values[day]);
    const [given] = parseNumbers(stem);
    const answers = {
      'many more': first - second,
      target: given - sumNumbers(values),
      rubbed: (given * first) / sumNumbers(values),
      rise: Math.max(
        ...values.slice(1).map((value, day) => value - values[day]),
      ),
      Saturday: given + sumBy(values, value => given - value),
    };
    return matchNumber(findByPhrase(answers, stem), 0.3);
  });
});

test('the key of a double bar graph follows from the drawn bars', () => {
  expectOracleToFindKey(doubleBarGraph, ({ stem, figure }) => {
    const bars = readBars(readPicture(figure));
    const leads = WEEKDAYS.map((_, day) => bars[day] - bars[day + 5]);
    const answers = {
      'many more': leads[listNamedDays(stem)[0]],
      median: findMedian(bars.slice(5)),
      mean: sumNumbers(leads) / 5,
    };
    return matchNumber(findByPhrase(answers, stem), 0.3);
  });
});

test('the key of a linear graph lies on the drawn line', () => {
  expectOracleToFindKey(linearGraph, ({ stem, figure }) => {
    const costs = readDots(readPicture(figure)).map(Math.round);
    while (costs.length < 100) {
      costs.push(2 * costs.at(-1) - costs.at(-2));
    }
    const [given] = parseNumbers(stem);
    return matchNumber(
      stem.includes('How long') ? costs.indexOf(given) : costs[given],
    );
  });
});

test('the key of a dot plot follows from the numbers under the dots', () => {
  expectOracleToFindKey(dotPlot, ({ stem, figure }) => {
    const { circles, labels } = readPicture(figure);
    const values = circles.map(({ center }) =>
      Number(labels.find(({ position }) => position[0] === center[0]).text),
    );
    const answers = {
      range: Math.max(...values) - Math.min(...values),
      median: findMedian(values),
      mean: sumNumbers(values) / values.length,
    };
    return matchNumber(findByPhrase(answers, stem));
  });
});

test('the key of a pie chart follows from the measured sectors', () => {
  expectOracleToFindKey(pieChart, ({ stem, figure }) => {
    const { polygons, labels } = readPicture(figure);
    const [first, second] = polygons
      .map((sector, index) => ({
        share: Math.round(measureSector(sector)) / 360,
        offset: stem.indexOf(labels[2 * index].text),
      }))
      .filter(({ offset }) => offset >= 0)
      .toSorted((earlier, later) => earlier.offset - later.offset);
    const [given] = parseNumbers(stem);
    return matchNumber(
      second ? given / (first.share - second.share) : given * first.share,
    );
  });
});

test('the key of a spinner agrees with a list of every outcome', () => {
  const listFactors = value =>
    listIntegers(1, value).filter(factor => value % factor === 0);
  const events = {
    even: value => listFactors(value).includes(2),
    multiple: value => listFactors(value).includes(3),
    factor: value => listFactors(12).includes(value),
    prime: value => listFactors(value).length === 2,
    greater: value => value >= 8,
  };
  expectOracleToFindKey(spinner, ({ stem, figure }) => {
    const outcomes = readPicture(figure).labels.flatMap(({ text }) => {
      const isHit =
        findByPhrase(events, stem)(Number(text)) !== stem.includes('**not**');
      return stem.includes('coin') ? [isHit, false] : [isHit];
    });
    return matchNumber(outcomes.filter(Boolean).length / outcomes.length);
  });
});

test.each(averageAchievers)(
  'each value of the key of $id balances its data',
  template => {
    expectPartsToPass(template, {
      median: (value, ...values) => value === findMedian(values),
      extra: (value, count, mean, newMean) =>
        sumNumbers([...Array(count).fill(mean), value]) / (count + 1) ===
        newMean,
      combined: (value, lowCount, low, highCount, high) =>
        lowCount * (value - low) === highCount * (high - value),
      mean: (value, ...values) => sumBy(values, other => other - value) === 0,
    });
  },
);

test.each(scaleAchievers)(
  'each value of the key of $id passes the inverse operation',
  template => {
    expectPartsToPass(template, {
      half: (value, count, step) => value / step === count + 0.5,
      height: (value, votes, step) => value * step === votes,
      tally: (value, bundleCount, strokeCount) =>
        Math.floor(value / 5) === bundleCount && value % 5 === strokeCount,
      replace: (value, step, oldCount, oldStep) =>
        value * step === oldCount * oldStep,
    });
  },
);

test.each(probabilityAchievers)(
  'each value of the key of $id agrees with a list of every outcome',
  template => {
    const faces = listIntegers(1, 6);
    const isShare = (value, outcomes) =>
      Math.abs(value - outcomes.filter(Boolean).length / outcomes.length) <
      1e-9;
    expectPartsToPass(template, {
      dice: (value, sum) =>
        isShare(
          value,
          faces.flatMap(first => faces.map(second => first + second === sum)),
        ),
      beads: (value, redCount, blueCount) =>
        isShare(value, [
          ...Array(redCount).fill(true),
          ...Array(blueCount).fill(false),
        ]),
      card: (value, min, max, divisor) =>
        isShare(
          value,
          listIntegers(min, max).map(card => card % divisor),
        ),
      die: (value, limit) =>
        isShare(
          value,
          faces.map(face => face > limit),
        ),
    });
  },
);
