import type { BrowserContext, Page } from 'playwright-core';

const LONG_TIMER_MS = 2000;
const IDLE_FRAME_COUNT = 15;
const MAXIMUM_FRAME_COUNT = 1800;

/** However slow the machine is, no toast then expires and no request times out during a capture. */
export async function disableLongTimers(context: BrowserContext): Promise<void> {
  await context.addInitScript(`{
    const startTimer = setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      startTimer(delayMs >= ${LONG_TIMER_MS} ? () => {} : callback, delayMs, ...args);
  }`);
}

/** Waits until the document stops changing. Counts frames, which slow down with the machine. */
export function waitUntilIdle(page: Page): Promise<void> {
  return page.evaluate(
    async ([requiredIdleCount, maximumCount]) => {
      await document.fonts.ready;
      let idleCount = 0;
      const observer = new MutationObserver(() => (idleCount = 0));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      for (let frameCount = 0; idleCount < requiredIdleCount; frameCount += 1) {
        if (frameCount === maximumCount) {
          throw new Error(`The document still changes after ${maximumCount} frames`);
        }
        await new Promise(requestAnimationFrame);
        idleCount += 1;
      }
      observer.disconnect();
    },
    [IDLE_FRAME_COUNT, MAXIMUM_FRAME_COUNT] as const,
  );
}
