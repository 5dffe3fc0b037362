import { execFileSync } from 'node:child_process';

import { PROJECT_DIRECTORY } from '../projectDirectory';

const ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Returns the standard output. A non-zero exit status throws, with the standard error. */
export function runCommand(
  command: string,
  commandArguments: readonly string[],
  workingDirectory = PROJECT_DIRECTORY,
): string {
  return execFileSync(command, commandArguments, {
    cwd: workingDirectory,
    env: ENVIRONMENT,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}
