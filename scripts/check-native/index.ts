import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './checkAndroidProject';
import { checkBundleContents } from './checkBundleContents';
import { checkBytecode } from './checkBytecode';
import { checkIosProject } from './checkIosProject';
import { checkPatches } from './checkPatches';
import { exportBundles } from './exportBundles';
import { generateProjects } from './generateProjects';

async function runChecks(temporaryDirectory: string): Promise<void> {
  console.log('Checking the library patches');
  checkPatches();

  console.log('Checking the generated native projects');
  const projectsDirectory = path.join(temporaryDirectory, 'projects');
  generateProjects(projectsDirectory);
  checkIosProject(path.join(projectsDirectory, 'ios'));
  await checkAndroidProject(path.join(projectsDirectory, 'android'));

  console.log('Checking the production bundles');
  const bundles = exportBundles(path.join(temporaryDirectory, 'bundles'));
  bundles.forEach(checkBundleContents);
  bundles.forEach(checkBytecode);

  console.log('Passed. No Swift or Kotlin code was compiled.');
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'readlark-native-'));
runChecks(temporaryDirectory)
  .catch((error: unknown) => {
    console.error(error instanceof Error ? error.stack : error);
    process.exitCode = 1;
  })
  .finally(() => fs.rmSync(temporaryDirectory, { recursive: true }));
