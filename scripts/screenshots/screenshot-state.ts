import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { ScenarioName } from '../../dev/scenarios/scenarios';

/** Each file in states/ exports `states: ScreenshotState[]`. */
export interface ScreenshotState {
  /** The file name without its extension, prefixed with the screen: 'home-offline'. */
  name: string;
  /** Applied in order to an empty database. */
  scenarios: ScenarioName[];
  path: string;
  /** Runs before the capture. `t` translates into the variant's language. */
  steps?: (page: Page, t: TFunction) => Promise<unknown>;
  /** Shows a stand-in keyboard while a field has the focus. */
  hasKeyboard?: boolean;
  /** Matches a console error that is part of the state. */
  expectedConsoleError?: RegExp;
}
