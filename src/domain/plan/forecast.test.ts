import { buildChild, buildProgress } from '../../../test/builders';
import { describeForecast, forecastExam } from './forecast';
import { buildPlanState } from './planState';

function forecastNewChild(examDate) {
  const state = buildPlanState({
    child: buildChild({ examDate }),
    progress: buildProgress(),
    dueCount: 0,
    today: '2027-01-11',
  });
  return forecastExam(state, 'sof-imo');
}

test('a shortfall names the chapter count and the minutes that remove it', () => {
  expect(describeForecast(forecastNewChild('2027-02-15'), 20)).toMatch(
    /^At 20 minutes a day, about \d+ of the 28 chapters fit .* With 45 minutes a day, they all fit\.$/,
  );
});

test('a shortfall is not reported in the last three days', () => {
  expect(forecastNewChild('2027-01-15').outlook).toBe('short');
  expect(forecastNewChild('2027-01-14')).toBeUndefined();
});
