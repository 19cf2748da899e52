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

/** Whether a scroll view cuts off the top or the bottom of the element at `selector`. */
function isPartlyScrolledOut(page: Page, selector: string): Promise<boolean> {
  return page.locator(selector).evaluate((element) => {
    const { top, bottom } = element.getBoundingClientRect();
    for (let node = element.parentElement; node; node = node.parentElement) {
      if (getComputedStyle(node).overflowY === 'auto') {
        const viewport = node.getBoundingClientRect();
        return top < viewport.top || bottom > viewport.bottom;
      }
    }
    return false;
  });
}

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({
      resultTypes: ['violations'],
      // Keyboard scrolling is a browser concern; a phone's screen reader scrolls any scroll view.
      rules: { 'scrollable-region-focusable': { enabled: false } },
    }),
  );
  const problems: string[] = [];
  for (const { id, impact, nodes } of violations) {
    for (const node of impact === 'serious' || impact === 'critical' ? nodes : []) {
      // axe joins the lines of a cut-off row that remain visible, and misses that text in its name.
      const isFalsePositive =
        id === 'label-content-name-mismatch' &&
        (await isPartlyScrolledOut(page, node.target.join(' ')));
      if (!isFalsePositive) {
        problems.push(`axe ${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`);
      }
    }
  }
  return problems;
}
