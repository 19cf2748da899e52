import type { TFunction } from 'i18next';
import { MAXIMUM_BACKUP_SIZE_MB } from '../../domain/backup/backup';
import type { BackupProblem, ValueProblem } from '../../domain/backup/backup-error';

export interface ProblemMessage {
  title: string;
  cause: string;
}

const MAXIMUM_QUOTED_LENGTH = 40;

function abbreviateText(text: string): string {
  const shortText =
    text.length > MAXIMUM_QUOTED_LENGTH ? `${text.slice(0, MAXIMUM_QUOTED_LENGTH)}…` : text;
  return shortText.replace(/\s/g, ' ');
}

/** Does not descend, because a file's nesting depth has no limit. */
function formatElement(value: unknown): string {
  return typeof value === 'object' && value !== null ? '{…}' : String(value);
}

function formatValue(value: unknown, t: TFunction): string {
  if (typeof value === 'string') {
    return t('backup.problem.quoted', { text: abbreviateText(value) });
  }
  if (Array.isArray(value)) {
    return `[${abbreviateText(value.slice(0, MAXIMUM_QUOTED_LENGTH).map(formatElement).join(', '))}]`;
  }
  return formatElement(value);
}

function describeValueProblem({ kind, entry, field, value }: ValueProblem, t: TFunction): string {
  const cause = t(`backup.problem.${field === '' ? 'invalidEntry' : kind}`, {
    field,
    value: formatValue(value, t),
  });
  if (entry === null) {
    return cause;
  }
  const entryName = t(`backup.problem.entry.${entry.list}`, { number: entry.index + 1 });
  return entry.id === null
    ? `${entryName}: ${cause}`
    : `${entryName} (${abbreviateText(entry.id)}): ${cause}`;
}

export function describeProblem(problem: BackupProblem, t: TFunction): ProblemMessage {
  if ('field' in problem) {
    return { title: t('backup.problemTitle.invalid'), cause: describeValueProblem(problem, t) };
  }
  const { kind } = problem;
  const titleKey =
    kind === 'unreadable' || kind === 'newerVersion' || kind === 'tripIsRecording'
      ? kind
      : 'invalid';
  return {
    title: t(`backup.problemTitle.${titleKey}`),
    cause: t(`backup.problem.${kind}`, { sizeMb: MAXIMUM_BACKUP_SIZE_MB }),
  };
}
