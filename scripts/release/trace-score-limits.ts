const MAX_ABSOLUTE_VALUES = {
  missedDriveCount: 1,
  falseTripCount: 0,
  medianErrorPercent: 0.75,
  p90ErrorPercent: 4.5,
  totalBiasPercent: 1,
};

/** Returns one message per figure of `score` that is missing or outside its limit. */
export function findScoreViolations(score: Record<string, unknown>): string[] {
  return Object.entries(MAX_ABSOLUTE_VALUES)
    .filter(([name, limit]) => {
      const value = score[name];
      return typeof value !== 'number' || Math.abs(value) > limit;
    })
    .map(([name, limit]) => `|${name}| must be at most ${limit}, received ${score[name]}`);
}
