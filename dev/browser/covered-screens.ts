/**
 * A phone keeps a covered screen laid out. The web stack sets `display: none` instead, which resets
 * its scroll position and makes FlashList measure every row as 0 pt high and mount them all.
 */
export function keepCoveredScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent =
    '[inert][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
