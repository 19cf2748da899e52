import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import * as fc from 'fast-check';

import { openNodeApp } from '../../dev/node-app';
import { openNodeDatabase } from '../../dev/node-database';
import type { Database } from '../../src/storage/database';
import { measureMs } from '../bench/timing';
import { createWorkload, STEP_KINDS, type StepKind } from './workload';

const COMPARED_TABLES = ['trips', 'trip_riders', 'riders', 'payments', 'detector_state'];

interface ReferenceStep {
  kind: StepKind;
  index: number;
  durationMs: number;
}

export interface TrialResult {
  /** The kind of the step that was running when the process died. */
  kind: StepKind | 'none';
  /** 'corrupt': the rows match neither the state before the interrupted step nor the one after. */
  outcome: 'before' | 'after' | 'corrupt';
}

function calculateDigest(database: Database): string {
  const tables = COMPARED_TABLES.map((name) =>
    database.queryAll(`SELECT * FROM ${name} ORDER BY 1, 2`),
  );
  return createHash('sha256').update(JSON.stringify(tables)).digest('hex');
}

/** `digests[n]` describes the rows after n steps of a run that is not interrupted. */
async function runReference(databasePath: string) {
  const app = openNodeApp(databasePath);
  const workload = await createWorkload(app);
  const digests = [calculateDigest(app.ports.database)];
  const steps: ReferenceStep[] = [];
  for (const [index, { kind, run }] of workload.entries()) {
    steps.push({ kind, index, durationMs: await measureMs(run) });
    digests.push(calculateDigest(app.ports.database));
  }
  return { steps, digests };
}

/** Sends SIGKILL `delayMs` after step `stepIndex` begins. Returns the acknowledged step count. */
async function killWorker(databasePath: string, stepIndex: number, delayMs: number) {
  const workerPath = path.resolve('scripts/crash/worker.ts');
  const worker = spawn(process.execPath, ['--import', 'tsx', workerPath, databasePath], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitSignal = new Promise((resolve) =>
    worker.on('exit', (_code, signal) => resolve(signal)),
  );
  let acknowledgedCount = -1;
  for await (const line of createInterface({ input: worker.stdout })) {
    acknowledgedCount = Number(line);
    if (acknowledgedCount === stepIndex) {
      // Unlike a timer, this can wait for a fraction of a millisecond.
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, delayMs);
      worker.kill('SIGKILL');
    }
  }
  if ((await exitSignal) !== 'SIGKILL') {
    throw new Error(`the worker exited by itself at acknowledgedCount=${acknowledgedCount}`);
  }
  return acknowledgedCount;
}

/** Returns the digest, or null if the file is damaged. Throws if the app cannot start on it. */
async function inspectDatabase(databasePath: string): Promise<string | null> {
  const database = openNodeDatabase(databasePath);
  const [check] = database.queryAll<{ integrity_check: string }>('PRAGMA integrity_check');
  const digest = calculateDigest(database);
  database.close();
  await openNodeApp(databasePath).close();
  return check?.integrity_check === 'ok' ? digest : null;
}

/** Kills a worker process `trialCount` times, at seeded random points of each step kind in turn. */
export async function runKillTrials(trialCount: number, seed: number): Promise<TrialResult[]> {
  const directory = mkdtempSync(path.join(tmpdir(), 'fuel-split-crash-'));
  const killPoints = await fc.sample(fc.noBias(fc.tuple(fc.nat(), fc.nat(100))), {
    seed,
    numRuns: trialCount,
  });
  const results: TrialResult[] = [];
  try {
    const { steps, digests } = await runReference(path.join(directory, 'reference.db'));
    for (const [trialIndex, [choice, delayPercent]] of killPoints.entries()) {
      const candidates = steps.filter(
        ({ kind }) => kind === STEP_KINDS[trialIndex % STEP_KINDS.length],
      );
      const { index, durationMs } = candidates[choice % candidates.length] as ReferenceStep;
      const databasePath = path.join(directory, `${trialIndex}.db`);
      const acknowledgedCount = await killWorker(
        databasePath,
        index,
        (durationMs * delayPercent) / 100,
      );
      const digest = await inspectDatabase(databasePath);
      const validOutcome = digest === digests[acknowledgedCount] ? 'before' : 'after';
      const isValid = digests
        .slice(acknowledgedCount, acknowledgedCount + 2)
        .includes(digest ?? '');
      results.push({
        kind: steps[acknowledgedCount]?.kind ?? 'none',
        outcome: isValid ? validOutcome : 'corrupt',
      });
    }
    return results;
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
