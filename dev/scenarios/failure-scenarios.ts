import type { Scenario } from './scenario';

export const FAILURE_SCENARIOS = {
  databaseFailure: {
    label: 'Database cannot be opened',
    prepare({ ports }) {
      ports.openDatabase = () => {
        throw new Error('file is not a database');
      };
    },
  },
  failingWrites: {
    label: 'Writes fail',
    start({ ports }) {
      ports.database.remainingWriteCount = 0;
    },
  },
  renderError: {
    label: 'Unexpected error',
    start: ({ services }) => services.store.tinybaseStore.delValue('settings'),
  },
} satisfies Record<string, Scenario>;
