import type { ScreenshotState } from '../screenshot-state';

export const states: ScreenshotState[] = [
  { name: 'rules-empty', scenarios: ['sample'], path: '/rules' },
  { name: 'rules-list', scenarios: ['sample', 'commuteRules'], path: '/rules' },
  { name: 'rules-edit', scenarios: ['sample', 'commuteRules'], path: '/rules/morning' },
  { name: 'rules-missing', scenarios: ['sample'], path: '/rules/deleted' },
  {
    name: 'rules-errors',
    scenarios: ['empty'],
    path: '/rules/new',
    steps: (page, t) => page.getByRole('button', { name: t('rules.editor.save') }).click(),
  },
];
