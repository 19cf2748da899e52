import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakePorts } from '../../dev/fakes/create-fake-ports';
import { openNodeDatabase } from '../../dev/node-database';
import { createServices } from '../../src/services/create-services';
import { buildTripInput } from '../support/build-trip';

let directory;
let databasePath;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'fuel-split-'));
  databasePath = path.join(directory, 'test.db');
});

afterEach(() => rmSync(directory, { recursive: true }));

function openServices() {
  const ports = createFakePorts(openNodeDatabase(databasePath));
  return { database: ports.database, services: createServices(ports) };
}

test('a reopened database file keeps its trips', () => {
  const { database, services } = openServices();
  const id = services.trips.createTrip(buildTripInput());
  database.close();

  expect(openServices().services.trips.getTrip(id)).toMatchObject({ distanceKm: 100 });
});

test('a corrupt file is rejected and left unchanged', () => {
  const content = 'not a database '.repeat(100);
  writeFileSync(databasePath, content);

  expect(openServices).toThrow('file is not a database');
  expect(readFileSync(databasePath, 'utf8')).toBe(content);
});

test('a database of a later release is rejected and left unchanged', () => {
  const database = openNodeDatabase(databasePath);
  database.execute('PRAGMA user_version = 99');
  database.close();
  const content = readFileSync(databasePath);

  expect(openServices).toThrow('received 99');
  expect(readFileSync(databasePath)).toEqual(content);
});
