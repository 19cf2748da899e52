import { createFakePorts } from '../../dev/fakes/create-fake-ports';
import { openNodeDatabase } from '../../dev/node-database';
import { createServices } from '../../src/services/create-services';
import { createStorage } from '../../src/storage/create-storage';

/**
 * The real services on an in-memory database, with "while using" location granted. The clock
 * starts on Monday, 11 January 2027, 09:41 in Berlin. `storage` is for seeding and inspecting rows.
 */
export function createTestServices(portOverrides = {}) {
  const ports = { ...createFakePorts(openNodeDatabase()), ...portOverrides };
  ports.permissions.setState({ location: 'whileUsing' });
  return { ports, services: createServices(ports), storage: createStorage(ports.database) };
}
