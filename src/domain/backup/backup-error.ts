export type FileProblemKind =
  | 'unreadable'
  | 'tooLarge'
  | 'empty'
  | 'notUtf8'
  | 'notJson'
  | 'truncatedJson'
  | 'damagedJson'
  | 'notBackup'
  | 'newerVersion'
  | 'tripIsRecording';

export type ValueProblemKind =
  | 'missingValue'
  | 'invalidValue'
  | 'quotedNumber'
  | 'invalidTimestamp'
  | 'missingOffset'
  | 'endBeforeStart'
  | 'riderIdsMismatch'
  | 'duplicateId'
  | 'unknownRider';

/** An element of one of the file's arrays. */
export interface EntryLocation {
  list: 'trips' | 'riderProfiles' | 'payments' | 'commuteRules';
  index: number;
  id: string | null;
}

export interface ValueProblem {
  kind: ValueProblemKind;
  entry: EntryLocation | null;
  /** The file's field name, such as `riders` or `vehicle.fuelType`. Empty for the entry itself. */
  field: string;
  value: unknown;
}

export type BackupProblem = { kind: FileProblemKind } | ValueProblem;

/** A cause that the user can be told. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    const detail = 'field' in problem ? ` field=${problem.field}` : '';
    super(`backup rejected: kind=${problem.kind}${detail}`);
    this.problem = problem;
  }
}
