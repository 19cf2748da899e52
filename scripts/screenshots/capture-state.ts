import type { Browser, BrowserContext, Page } from 'playwright-core';

import { createLocalization } from '../../src/i18n/localization';
import {
  findAccessibilityViolations,
  findHorizontalOverflow,
  findUnspokenText,
} from './page-checks';
import { disableLongTimers, waitUntilIdle } from './page-timing';
import type { ScreenshotState } from './screenshot-state';
import type { Variant } from './variants';

const FROZEN_TIME = '2027-01-11T09:41:00+01:00';
const STEP_TIMEOUT_MS = 120_000;

export interface CaptureJob {
  state: ScreenshotState;
  variant: Variant;
  baseUrl: string;
  outputPath: string;
}

function buildStateUrl({ state, variant, baseUrl }: CaptureJob): string {
  const url = new URL(state.path, baseUrl);
  url.searchParams.set('scenario', state.scenarios.join(','));
  url.searchParams.set('language', variant.language);
  url.searchParams.set('now', FROZEN_TIME);
  url.searchParams.set('panel', 'hidden');
  if (state.hasKeyboard) {
    url.searchParams.set('keyboard', 'shown');
  }
  return url.href;
}

async function isolateContext(context: BrowserContext, baseUrl: string, problems: string[]) {
  await context.route(
    (url) => url.origin !== new URL(baseUrl).origin,
    (route) => {
      problems.push(`blocked request: ${route.request().url()}`);
      return route.abort();
    },
  );
  // A socket that never reaches the dev server delivers no hot reload during a capture.
  await context.routeWebSocket(/.*/, () => undefined);
}

function collectConsoleErrors(page: Page, state: ScreenshotState, problems: string[]) {
  function addError(text: string) {
    if (!state.expectedConsoleError?.test(text)) {
      problems.push(`console error: ${text.slice(0, 600)}`);
    }
  }
  page.on('pageerror', (error) => addError(error.stack ?? error.message));
  page.on('console', (message) => message.type() === 'error' && addError(message.text()));
}

/** Writes the screenshot, also of a state with problems, and returns those problems. */
export async function captureState(browser: Browser, job: CaptureJob): Promise<string[]> {
  const { state, variant } = job;
  const problems: string[] = [];
  const context = await browser.newContext({
    viewport: variant.viewport,
    deviceScaleFactor: 2,
    colorScheme: variant.colorScheme,
    locale: variant.language === 'de' ? 'de-DE' : 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    permissions: ['clipboard-write'],
  });
  await isolateContext(context, job.baseUrl, problems);
  await disableLongTimers(context);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  collectConsoleErrors(page, state, problems);

  try {
    await page.goto(buildStateUrl(job));
    await page.locator('#root [dir="auto"]').first().waitFor({ state: 'attached' });
    await waitUntilIdle(page);
    if (state.steps) {
      await state.steps(page, createLocalization(variant.language).t);
      await waitUntilIdle(page);
    }
    await page.screenshot({ path: job.outputPath });
    problems.push(...(await findHorizontalOverflow(page)));
    problems.push(...(await findUnspokenText(page)));
    problems.push(...(await findAccessibilityViolations(page)));
  } catch (error) {
    problems.push(String(error));
    await page.screenshot({ path: job.outputPath });
  } finally {
    await context.close();
  }
  return problems;
}
