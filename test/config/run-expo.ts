import { execFileSync } from 'node:child_process';
import path from 'node:path';

const EXPO_CLI_PATH = path.resolve('node_modules/expo/bin/cli');

/** Runs the Expo CLI without a network and without `.env` files, and returns its output. */
export function runExpo(cliArguments, environment = {}) {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      TANKERKOENIG_API_KEY: '',
      ...environment,
    },
  });
}
