import { parseRiderName } from '../../src/domain/rider-name';

const RIDERS = [
  { id: '1', name: 'Jürgen', isArchived: false },
  { id: '2', name: 'Dana', isArchived: true },
];

test.each([
  ['  Anna ', 'Anna'],
  ['Anna \n  Maria', 'Anna Maria'],
  ['\u202aAnna\u202c', 'Anna'],
  ['Zoe\u0308', 'Zoë'],
  ['🚗'.repeat(40), '🚗'.repeat(40)],
])('cleans %j to %j', (input, expected) => {
  expect(parseRiderName(input, RIDERS)).toEqual({ value: expected, error: null });
});

test.each([
  ['', 'empty'],
  [' \u200b ', 'empty'],
  ['a'.repeat(41), 'tooLong'],
  ['JÜRGEN', 'duplicate'],
  ['ju\u0308rgen ', 'duplicate'],
  ['dana', 'duplicateArchived'],
])('rejects %j as %s', (input, reason) => {
  expect(parseRiderName(input, RIDERS).error).toBe(`validation.riderName.${reason}`);
});
