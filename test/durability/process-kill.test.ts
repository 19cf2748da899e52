import { runKillTrials } from '../../scripts/crash/kill-trials';

test('a killed process leaves each step wholly undone or wholly done', async () => {
  const results = await runKillTrials(8, 1);

  expect(results.map(({ outcome }) => outcome)).toEqual(
    Array(8).fill(expect.stringMatching(/^(before|after)$/)),
  );
}, 180_000);
