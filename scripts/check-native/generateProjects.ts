import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';
import { runCommand } from './runCommand';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'plugins', 'app/assets/images'];

/** Writes ios/ and android/ to `outputDirectory`. Prebuild edits its inputs, so it gets copies. */
export function generateProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runCommand('npx', ['expo', 'prebuild', '--no-install'], outputDirectory);
}
