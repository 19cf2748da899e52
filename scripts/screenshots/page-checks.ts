import axe from 'axe-core';
import type { Page } from 'playwright-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** Reports visible text that leaves the viewport or a control that does. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const viewportWidth = document.documentElement.clientWidth;
    return [...document.querySelectorAll<HTMLElement>('[dir="auto"], button, input, textarea')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const isOutside = right > viewportWidth + 1 || left < -1;
        const isWiderThanBox =
          element.matches('[dir="auto"]:not(input, textarea)') &&
          getComputedStyle(element).overflowX === 'visible' &&
          element.scrollWidth > element.clientWidth + 1;
        // A swiped row and a horizontal list leave the viewport on purpose.
        let isShifted = false;
        for (let node = element.parentElement; node; node = node.parentElement) {
          const { transform, overflowX } = getComputedStyle(node);
          isShifted ||= new DOMMatrix(transform).m41 !== 0 || overflowX === 'auto';
        }
        const isVisible = width > 0 && element.checkVisibility({ visibilityProperty: true });
        return isVisible && (isWiderThanBox || (isOutside && !isShifted));
      })
      .map((element) => `horizontal overflow: "${element.textContent?.slice(0, 60)}"`);
  });
}

/** Reports text in a control that its `aria-label` omits, and that a screen reader thus skips. */
export function findUnspokenText(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[aria-label][tabindex] [dir="auto"]')]
      .filter((element) => !element.closest('[aria-hidden="true"], input, textarea'))
      .map((element) => ({
        text: element.textContent,
        label: element.closest('[aria-label]')?.ariaLabel ?? '',
      }))
      .filter(({ text, label }) => !label.toLowerCase().includes(text.toLowerCase()))
      .map(({ text, label }) => `unspoken text: "${text}" is not in the label "${label}"`),
  );
}

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({
      resultTypes: ['violations'],
      rules: {
        // Keyboard scrolling is a browser concern; a phone's screen reader scrolls any scroll view.
        'scrollable-region-focusable': { enabled: false },
        // Counts aria-hidden decoration and drops scrolled-out lines. findUnspokenText replaces it.
        'label-content-name-mismatch': { enabled: false },
      },
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `axe ${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}
