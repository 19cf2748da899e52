import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openNodeApp } from '../../dev/node-app';
import { openNodeDatabase } from '../../dev/node-database';
import { createStorage } from '../../src/storage/create-storage';
import { buildTrip, buildTripInput } from '../support/build-trip';

let directory;
let databasePath;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'fuel-split-'));
  databasePath = path.join(directory, 'test.db');
});

afterEach(() => rmSync(directory, { recursive: true }));

const openStorage = () => createStorage(openNodeDatabase(databasePath));

test('a reopened database file keeps its trips', () => {
  const { database, trips } = openStorage();
  trips.saveTrip(buildTrip());
  database.close();

  expect(openStorage().trips.getTrip('trip-1')).toEqual(buildTrip());
});

test('a deleted trip leaves no trace in the database file', () => {
  const { database, trips } = openStorage();
  trips.saveTrip(buildTrip({ note: 'Private appointment' }));
  trips.deleteTrip('trip-1');
  database.close();

  expect(readFileSync(databasePath).includes('Private appointment')).toBe(false);
});

test('a corrupt file is rejected and left unchanged', () => {
  const content = 'not a database '.repeat(100);
  writeFileSync(databasePath, content);

  expect(openStorage).toThrow('file is not a database');
  expect(readFileSync(databasePath, 'utf8')).toBe(content);
});

test('a database of a later release is rejected and left unchanged', () => {
  const database = openNodeDatabase(databasePath);
  database.execute('PRAGMA user_version = 99');
  database.close();
  const content = readFileSync(databasePath);

  expect(openStorage).toThrow('received 99');
  expect(readFileSync(databasePath)).toEqual(content);
});

test('a deleted trip leaves no text in the database or its log', () => {
  const { ports, services } = openNodeApp(databasePath);
  const id = services.trips.createTrip(buildTripInput({ note: 'Private appointment' }));

  services.tripDeletion.deleteTrips([id]);
  ports.clock.advanceBy(5000);

  const containsNote = (name) => readFileSync(path.join(directory, name)).includes('Private');
  expect(readdirSync(directory).filter(containsNote)).toEqual([]);
});
