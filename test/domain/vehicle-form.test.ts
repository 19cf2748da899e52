import { parseVehicleForm } from '../../src/domain/vehicle-form';

function parseConsumption(consumptionPreset, customConsumption = '') {
  return parseVehicleForm({ fuelType: 'diesel', consumptionPreset, customConsumption });
}

test.each([
  ['economy', 5],
  ['normal', 7],
  ['high', 9.5],
])('the preset %s is %d L/100 km', (consumptionPreset, consumptionL100) => {
  expect(parseConsumption(consumptionPreset).vehicle).toEqual({
    fuelType: 'diesel',
    consumptionPreset,
    consumptionL100,
  });
});

test('a preset ignores an invalid custom value', () => {
  expect(parseConsumption('normal', '1.5').error).toBeNull();
});

test('a custom value accepts a decimal comma', () => {
  expect(parseConsumption('custom', ' 6,8 ').vehicle.consumptionL100).toBe(6.8);
});

test.each([
  ['', 'validation.required.consumption'],
  ['30.1', 'validation.range.consumption'],
  ['7abc', 'validation.notANumber'],
])('the custom value "%s" gives %s', (text, error) => {
  expect(parseConsumption('custom', text)).toEqual({ vehicle: null, error });
});
