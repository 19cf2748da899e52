import { simulateCommuterWeek } from '../../../dev/commuter-week';

describe.each([0.05, 0.4])('a commuter week with the car park %d km from work', (distanceKm) => {
  let week;

  beforeAll(async () => {
    week = await simulateCommuterWeek(distanceKm);
  });

  test('yields every commute to within 0.5 km', () => {
    expect(week.trips.map((trip) => Math.round(trip.distanceKm))).toEqual(Array(10).fill(20));
  });

  test('uses at most 6 minutes of GPS per trip beyond the driving time', () => {
    expect(week.excessGpsMinutesPerTrip).toBeLessThanOrEqual(6);
  });
});
