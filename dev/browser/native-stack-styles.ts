/**
 * A phone keeps a covered screen laid out. The web stack sets `display: none` instead, which resets
 * its scroll position and makes FlashList measure every row as 0 pt high and mount them all.
 */
const COVERED_SCREEN_RULE =
  '[inert][style*="display: none"] { display: flex !important; visibility: hidden; }';

/**
 * A native header insets its buttons and truncates its title between them.
 * The web header's title is the only h1 with an aria-level.
 */
const HEADER_INSET_RULE = `div:has(> div > h1[aria-level]) {
  > :first-child { translate: 4px; }
  > :last-child { translate: -12px; }
  h1 { max-width: calc(100vw - 128px); }
}`;

export function installNativeStackStyles(): void {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREEN_RULE + HEADER_INSET_RULE;
  document.head.append(style);
}
