import type { ScreenshotState } from '../screenshot-state';

export const states: ScreenshotState[] = [
  { name: 'shell-database-error', scenarios: ['databaseFailure'], path: '/' },
  {
    name: 'shell-unexpected-error',
    scenarios: ['empty', 'renderError'],
    path: '/',
    expectedConsoleError: /onboardingDone/,
  },
  { name: 'shell-not-found', scenarios: ['empty'], path: '/no-such-page' },
];
