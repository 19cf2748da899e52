import { createTestServices } from '../support/create-test-services';

const SYNCHRONOUS_FULL = 2;

test('a commit waits for the disk, so that a power loss cannot undo it', () => {
  const { storage } = createTestServices();

  expect(storage.database.queryAll('PRAGMA synchronous')[0].synchronous).toBe(SYNCHRONOUS_FULL);
});

test('the store never shows a nested commit whose enclosing transaction fails', () => {
  const { services, ports } = createTestServices();
  const vehicle = { fuelType: 'diesel', consumptionPreset: 'high', consumptionL100: 9.5 };
  ports.database.remainingWriteCount = 1;

  expect(() => services.settings.completeOnboarding(vehicle)).toThrow('disk is full');
  expect(services.store.get('vehicle').fuelType).toBe('e10');
});
