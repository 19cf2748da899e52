// Usage: npm run capture:screenshots -- [NAME_PREFIX...] [--variant NAME] [--url DEV_SERVER_URL]
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { launchChromium } from './chromium';
import { captureState, type CaptureJob } from './screenshots/capture-state';
import { startPreviewServer } from './screenshots/preview-server';
import type { ScreenshotState } from './screenshots/screenshot-state';
import { VARIANTS } from './screenshots/variants';

const STATES_DIRECTORY = path.resolve('scripts/screenshots/states');
const OUTPUT_DIRECTORY = 'screenshots';
const PARALLEL_PAGE_COUNT = Math.min(availableParallelism(), 4);

async function loadStates(namePrefixes: string[]): Promise<ScreenshotState[]> {
  const modules: { states: ScreenshotState[] }[] = await Promise.all(
    readdirSync(STATES_DIRECTORY).map(
      (fileName) => import(pathToFileURL(path.join(STATES_DIRECTORY, fileName)).href),
    ),
  );
  const states = modules.flatMap((module) => module.states);
  return namePrefixes.length === 0
    ? states
    : states.filter(({ name }) => namePrefixes.some((prefix) => name.startsWith(prefix)));
}

/** Returns the number of jobs that had problems. */
async function runJobs(jobs: CaptureJob[]): Promise<number> {
  const browser = await launchChromium();
  const pendingJobs = jobs.values();
  let failureCount = 0;

  async function runWorker() {
    for (const job of pendingJobs) {
      const problems = await captureState(browser, job);
      console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${job.outputPath}`);
      new Set(problems).forEach((problem) => console.log(`     ${problem}`));
      failureCount += problems.length === 0 ? 0 : 1;
    }
  }

  try {
    await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, runWorker));
  } finally {
    await browser.close();
  }
  return failureCount;
}

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true }, url: { type: 'string' } },
  });
  const states = await loadStates(positionals);
  const variants = VARIANTS.filter(({ name }) => values.variant?.includes(name) ?? true);
  if (states.length === 0) {
    throw new Error(`No state name starts with ${positionals.join(' or ')}`);
  }
  if (variants.length === 0) {
    throw new Error(`--variant must be one of ${VARIANTS.map(({ name }) => name).join(', ')}`);
  }

  const server = values.url
    ? { url: values.url, close: () => undefined }
    : await startPreviewServer(path.resolve('dev'));
  const jobs = states.flatMap((state) =>
    variants.map((variant) => ({
      state,
      variant,
      baseUrl: server.url,
      outputPath: path.join(OUTPUT_DIRECTORY, variant.name, `${state.name}.png`),
    })),
  );
  try {
    const failureCount = await runJobs(jobs);
    console.log(`${jobs.length} screenshots, ${failureCount} with problems`);
    process.exitCode = failureCount === 0 ? 0 : 1;
  } finally {
    server.close();
  }
}

void main();
