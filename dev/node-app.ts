import { createServices } from '../src/services/create-services';
import { setImmediate } from 'node:timers/promises';

import type { Ports } from '../src/services/ports/ports';
import { createFakePorts } from './fakes/create-fake-ports';
import { openNodeDatabase } from './node-database';

export type NodeApp = ReturnType<typeof openNodeApp>;

/** The real services on `node:sqlite` and fake ports. The database is in memory by default. */
export function openNodeApp(databasePath?: string, portOverrides: Partial<Ports> = {}) {
  const ports = createFakePorts(openNodeDatabase(databasePath));
  return {
    ports,
    services: createServices({ ...ports, ...portOverrides }),

    /** Waits for the services' pending work, which the fake ports finish in microtasks. */
    async close(): Promise<void> {
      await setImmediate();
      ports.database.close();
    },
  };
}
