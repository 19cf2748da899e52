import type { ScreenshotState } from '../screenshot-state';

const scenarios: ScreenshotState['scenarios'] = ['empty', 'exampleTrips'];

export const states: ScreenshotState[] = [
  { name: 'trip-detail-live', scenarios, path: '/trip/live' },
  { name: 'trip-detail-detected', scenarios, path: '/trip/auto' },
  { name: 'trip-detail-manual', scenarios, path: '/trip/manual' },
  { name: 'trip-detail-price-needed', scenarios, path: '/trip/unpriced' },
  { name: 'trip-detail-missing', scenarios, path: '/trip/deleted' },
  {
    name: 'trip-detail-long-note',
    scenarios,
    path: '/trip/manual',
    steps: (page, t) =>
      page.getByRole('button', { name: t('trip.detail.delete') }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'trip-detail-delete-confirmation',
    scenarios,
    path: '/trip/live',
    steps: (page, t) => page.getByRole('button', { name: t('trip.detail.delete') }).click(),
  },
];
