// Usage: npm run -s check:crashes
// Prints how many of 200 process kills had each outcome, and fails if one lost or damaged data.
import { runKillTrials } from './crash/kill-trials';

const TRIAL_COUNT = 200;
const SEED = 7;

async function main() {
  const results = await runKillTrials(TRIAL_COUNT, SEED);
  const counts: Record<string, number> = {};
  for (const key of results.map(({ kind, outcome }) => `${kind}:${outcome}`).sort()) {
    counts[key] = (counts[key] ?? 0) + 1;
  }
  console.log(JSON.stringify(counts));
  process.exitCode = results.some(({ outcome }) => outcome === 'corrupt') ? 1 : 0;
}

void main();
