import type { ComponentType } from 'react';

import type { Language } from '../src/i18n/language';
import type { appRoutes } from '../src/routes';
import type { Ports } from '../src/services/ports/ports';
import type { Database } from '../src/storage/database';
import type { ScenarioName } from './scenarios/scenarios';

export interface DevOptions {
  /** Applied in order to an empty database. With none, the stored data is kept. */
  scenarios: ScenarioName[];
  language: Language;
  /** Stops the app's clock at this time. Without it, the clock runs in real time. */
  frozenTimeMs?: number;
  isPanelHidden?: boolean;
}

/** What differs between the dev entry on a phone and in a browser. */
export interface DevPlatform {
  initialOptions: DevOptions;
  openDatabase(options: { isEmpty: boolean }): Database;
  ports: Pick<Ports, 'nativeUi' | 'filePicker' | 'shareSheet'>;
  /** Renders the modals that `ports` open. */
  ModalHost: ComponentType;
  routes?: typeof appRoutes;
  /** Restarts by loading the page again. Without it, the app is remounted. */
  reload?: (options: DevOptions) => void;
}
