import { findScoreViolations } from '../../../scripts/release/trace-score-limits';

const SCORE_AT_LIMITS = {
  missedDriveCount: 1,
  falseTripCount: 0,
  medianErrorPercent: 0.75,
  p90ErrorPercent: 4.5,
  totalBiasPercent: -1,
};

test('accepts a score at the limits', () => {
  expect(findScoreViolations(SCORE_AT_LIMITS)).toEqual([]);
});

test.each([
  ['missedDriveCount', 2],
  ['falseTripCount', 1],
  ['medianErrorPercent', 0.76],
  ['p90ErrorPercent', 4.51],
  ['totalBiasPercent', 1.01],
  ['totalBiasPercent', -1.01],
  ['totalBiasPercent', null],
])('rejects %s = %s', (name, value) => {
  expect(findScoreViolations({ ...SCORE_AT_LIMITS, [name]: value })).toEqual([
    expect.stringContaining(name),
  ]);
});
