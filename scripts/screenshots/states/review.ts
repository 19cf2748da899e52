import type { ScreenshotState } from '../screenshot-state';

const REVIEW_LIST: Omit<ScreenshotState, 'name'> = {
  scenarios: ['sample', 'reviewBacklog'],
  path: '/review',
};

export const states: ScreenshotState[] = [
  { name: 'review-empty', scenarios: ['sample'], path: '/review' },
  { name: 'review-list', ...REVIEW_LIST },
  {
    name: 'review-selection',
    ...REVIEW_LIST,
    async steps(page, t) {
      await page.getByRole('button', { name: t('history.selection.select') }).click();
      await page.getByRole('checkbox').nth(1).click();
      await page.getByRole('checkbox').nth(2).click();
    },
  },
  {
    name: 'review-merge',
    ...REVIEW_LIST,
    steps: (page, t) => page.getByRole('button', { name: t('review.merge.action') }).click(),
  },
  {
    name: 'review-rule-offer',
    ...REVIEW_LIST,
    steps: (page, t) =>
      page
        .getByRole('button', { name: t('review.suggestion', { riders: 'Anna' }) })
        .first()
        .click(),
  },
  {
    name: 'review-set-riders',
    ...REVIEW_LIST,
    async steps(page, t) {
      await page
        .getByRole('button', { name: t('review.setRiders') })
        .nth(1)
        .click();
      await page.getByRole('checkbox', { name: 'Anna' }).click();
      await page.getByRole('checkbox', { name: 'Ben' }).click();
    },
  },
];
