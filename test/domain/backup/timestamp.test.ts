import { parseTimestamp } from '../../../src/domain/backup/timestamp';

test.each([
  '2027-01-11T06:42:00.000Z',
  '2027-01-11T06:42Z',
  '2027-01-11t06:42:00z',
  '2027-01-11T07:42:00+01:00',
  '2027-01-11T07:42:00.0000000+0100',
  '2027-01-11 07:42:00 +01',
  '2027-01-11T03:12:00-03:30',
])('reads %s as 06:42 UTC', (text) => {
  expect(parseTimestamp(text)).toBe(Date.UTC(2027, 0, 11, 6, 42));
});

test('reads a one-digit fraction as tenths of a second', () => {
  expect(parseTimestamp('1970-01-01T00:00:01.5Z')).toBe(1500);
});

test.each([
  '2027-02-31T06:42:00Z',
  '2027-02-29T06:42:00Z',
  '2027-13-01T06:42:00Z',
  '2027-01-11T25:00:00Z',
  '2027-01-11T06:42:00+25:00',
  '2027-01-11T06:42:00',
  '2027-01-11',
  '11.01.2027 06:42',
  '1969-12-31T23:59:59Z',
])('rejects %s', (text) => {
  expect(parseTimestamp(text)).toBeNull();
});
