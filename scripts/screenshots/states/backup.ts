import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { generateSampleTrips, SAMPLE_RIDERS } from '../../../dev/sample-data';
import type { BackupHeader } from '../../../src/domain/backup/backup';
import { serializeBackup, serializeTrip } from '../../../src/domain/backup/serialize-backup';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { DEFAULT_VEHICLE } from '../../../src/domain/vehicle';
import type { ScreenshotState } from '../screenshot-state';

const EXPORT_TIME_MS = Date.parse('2027-01-03T18:20:00+01:00');

const HEADER: BackupHeader = {
  exportedAtMs: EXPORT_TIME_MS,
  vehicle: DEFAULT_VEHICLE,
  settings: { ...DEFAULT_SETTINGS, autoDetect: true },
  riders: SAMPLE_RIDERS,
  payments: [{ id: 'december', riderId: 'anna', amountCents: 2463, paidAtMs: EXPORT_TIME_MS }],
  commuteRules: [],
  payoutDetails: {
    accountHolder: 'Erika Mustermann',
    iban: 'DE89370400440532013000',
    paypalName: null,
  },
};

function buildBackupText(tripCount: number): string {
  return serializeBackup(HEADER, generateSampleTrips(EXPORT_TIME_MS, tripCount).map(serializeTrip));
}

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

async function pickFile(page: Page, buttonName: string, text: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({
    name: 'a.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

function importFile(page: Page, t: TFunction, text = buildBackupText(640)): Promise<void> {
  return pickFile(page, t('backup.overview.import'), text);
}

function openRestore(page: Page, t: TFunction): Promise<void> {
  return pressButton(page, t('onboarding.fuelType.restore'));
}

async function previewRestore(page: Page, t: TFunction): Promise<void> {
  await openRestore(page, t);
  await pickFile(page, t('backup.restore.chooseFile'), buildBackupText(1240));
  await page.getByText(t('backup.preview.hint')).waitFor();
}

async function confirmImport(page: Page, t: TFunction): Promise<void> {
  await importFile(page, t);
  await page.getByRole('button', { name: t('backup.preview.import'), exact: true }).click();
}

const path = '/backup';

export const states: ScreenshotState[] = [
  { name: 'backup-empty', scenarios: ['empty'], path },
  { name: 'backup-reminder', scenarios: ['sample'], path },
  {
    name: 'backup-exported',
    scenarios: ['sample'],
    path,
    steps: (page, t) => pressButton(page, t('backup.overview.exportBackup')),
  },
  {
    name: 'backup-progress',
    scenarios: ['empty'],
    path,
    async steps(page, t) {
      // Stops the import at its fifth yield.
      await page.evaluate(`{
        const startTimer = setTimeout;
        let yieldCount = 0;
        window.setTimeout = (callback, delayMs) =>
          delayMs === 0 && document.querySelector('[role=progressbar]') && ++yieldCount === 5
            ? 0
            : startTimer(callback, delayMs);
      }`);
      await importFile(page, t, buildBackupText(2400));
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'backup-preview',
    scenarios: ['sample'],
    path,
    async steps(page, t) {
      await importFile(page, t);
      await page.getByText(t('backup.preview.conflictHint')).waitFor();
    },
  },
  { name: 'backup-conflict', scenarios: ['sample'], path, steps: confirmImport },
  { name: 'backup-imported', scenarios: ['empty'], path, steps: confirmImport },
  {
    name: 'backup-nothing-to-import',
    scenarios: ['empty'],
    path,
    async steps(page, t) {
      await confirmImport(page, t);
      await pressButton(page, t('common.done'));
      await importFile(page, t);
      await page.getByText(t('backup.upToDate.title')).waitFor();
    },
  },
  {
    name: 'backup-invalid',
    scenarios: ['empty'],
    path,
    steps: (page, t) =>
      importFile(page, t, buildBackupText(3).replace(/("endedAt":"[^Z]+)Z/, '$1')),
  },
  { name: 'backup-restore', scenarios: ['fresh'], path: '/', steps: openRestore },
  { name: 'backup-restore-preview', scenarios: ['fresh'], path: '/', steps: previewRestore },
  {
    name: 'backup-restored',
    scenarios: ['fresh'],
    path: '/',
    async steps(page, t) {
      await previewRestore(page, t);
      await pressButton(page, t('backup.preview.restore'));
    },
  },
];
