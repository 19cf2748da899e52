import { execFileSync } from 'node:child_process';

/** Runs in a child process, because Jest cannot change the time zone of its own. */
function getNextMonthStart(time: string, timeZone: string): string {
  const script = `
    const { getMonthStartMs } = require('./src/domain/month-summary.ts');
    process.stdout.write(new Date(getMonthStartMs(Date.parse('${time}'), 1)).toISOString());`;
  return execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

test('the month after one whose first midnight was skipped starts at midnight', () => {
  expect(getNextMonthStart('2023-10-15T12:00', 'America/Asuncion')).toBe(
    '2023-11-01T03:00:00.000Z',
  );
});
