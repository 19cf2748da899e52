import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';

import type { ScreenshotState } from '../screenshot-state';

const getTripRows = (page: Page, role: 'button' | 'checkbox') =>
  page.getByRole(role, { name: /km/ });

async function swipeRow(page: Page, row: Locator) {
  await row.hover();
  const box = await row.boundingBox();
  if (box === null) {
    throw new Error(`row=${row} is not visible`);
  }
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 - 100, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
}

async function deleteRow(page: Page, t: TFunction, row: Locator) {
  await swipeRow(page, row);
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
}

async function selectRows(page: Page, t: TFunction, rowIndexes: number[]) {
  await page.getByRole('button', { name: t('history.selection.start') }).click();
  for (const rowIndex of rowIndexes) {
    await getTripRows(page, 'checkbox').nth(rowIndex).click();
  }
}

export const states: ScreenshotState[] = [
  { name: 'history-empty', scenarios: ['empty'], path: '/history' },
  { name: 'history-list', scenarios: ['sample'], path: '/history' },
  { name: 'history-extremes', scenarios: ['sample', 'extremeHistory'], path: '/history' },
  {
    name: 'history-month-selected',
    scenarios: ['sample'],
    path: '/history',
    steps: (page) => page.getByRole('radio').nth(3).click(),
  },
  {
    name: 'history-several-months',
    scenarios: ['sample'],
    path: '/history',
    steps: (page) => page.getByTestId('history-list').evaluate((list) => list.scrollBy(0, 1100)),
  },
  {
    name: 'history-row-swiped',
    scenarios: ['sample'],
    path: '/history',
    steps: (page) => swipeRow(page, getTripRows(page, 'button').nth(1)),
  },
  {
    name: 'history-undo',
    scenarios: ['sample'],
    path: '/history',
    steps: (page, t) => deleteRow(page, t, getTripRows(page, 'button').nth(1)),
  },
  {
    name: 'history-undo-several',
    scenarios: ['sample'],
    path: '/history',
    async steps(page, t) {
      await page.getByTestId('history-list').evaluate((list) => list.scrollBy(0, 250));
      for (const name of [/07:42/, /15:30/, /148[.,]0/]) {
        await deleteRow(page, t, page.getByRole('button', { name }).first());
      }
    },
  },
  {
    name: 'history-selection',
    scenarios: ['sample'],
    path: '/history',
    steps: (page, t) => selectRows(page, t, [0, 1]),
  },
  {
    name: 'history-set-riders-extremes',
    scenarios: ['sample', 'extremeHistory'],
    path: '/history',
    async steps(page, t) {
      await selectRows(page, t, [0, 2, 3]);
      await page.getByRole('button', { name: t('review.setRiders') }).click();
      await page.getByRole('checkbox', { name: 'Konstantinos Papadopoulos', exact: true }).click();
    },
  },
];
