import { toggleRider } from '../../src/domain/rider';

test('naming a rider raises the count when there is no guest', () => {
  expect(toggleRider({ riderCount: 1, riderIds: [] }, 'anna')).toEqual({
    riderCount: 2,
    riderIds: ['anna'],
  });
});

test('naming a rider replaces a guest', () => {
  expect(toggleRider({ riderCount: 3, riderIds: [] }, 'anna').riderCount).toBe(3);
});

test('removing a name lowers the count when there is no guest', () => {
  expect(toggleRider({ riderCount: 2, riderIds: ['anna'] }, 'anna')).toEqual({
    riderCount: 1,
    riderIds: [],
  });
});

test('removing a name keeps the count of a trip with guests', () => {
  expect(toggleRider({ riderCount: 4, riderIds: ['anna'] }, 'anna').riderCount).toBe(4);
});

test('a ninth name is ignored', () => {
  const selection = { riderCount: 9, riderIds: [...'abcdefgh'] };

  expect(toggleRider(selection, 'i')).toEqual(selection);
});
