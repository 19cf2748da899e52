// Usage: worker.ts DATABASE_PATH
// Prints one line when it is ready and one after each step. Then it waits to be killed.
import { writeSync } from 'node:fs';

import { openNodeApp } from '../../dev/node-app';
import { createWorkload } from './workload';

const STANDARD_OUTPUT = 1;

async function main(databasePath: string) {
  const steps = await createWorkload(openNodeApp(databasePath));
  writeSync(STANDARD_OUTPUT, '0\n');
  for (const [index, step] of steps.entries()) {
    await step.run();
    writeSync(STANDARD_OUTPUT, `${index + 1}\n`);
  }
  // Standard input closes with the parent, so the worker cannot outlive it.
  process.stdin.resume();
}

void main(process.argv[2] ?? '');
