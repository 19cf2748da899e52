// Scores trip detection on recorded traces and fails when a figure is outside its limit.
// Usage: check-trace-score.ts <trace_directory>, which holds manifest.json and score-traces.mjs.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { findScoreViolations } from './release/trace-score-limits';

const traceDirectory = process.argv[2];
if (traceDirectory === undefined) {
  throw new Error('Usage: check-trace-score.ts <trace_directory>');
}

const scorerPath = path.join(traceDirectory, 'score-traces.mjs');
const replayCommand = ['npm', 'run', '-s', 'replay:traces', '--'];
const scoreJson = execFileSync(process.execPath, [scorerPath, traceDirectory, ...replayCommand], {
  encoding: 'utf8',
  stdio: ['ignore', 'pipe', 'inherit'],
});
console.log(scoreJson.trim());

for (const violation of findScoreViolations(JSON.parse(scoreJson))) {
  console.error(violation);
  process.exitCode = 1;
}
