import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';
import type { Bundle } from './exportBundles';
import { runCommand } from './runCommand';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_MEGABYTES = 6;

/** The builds in the hermes-compiler package, which has none for Linux on Arm. */
const COMPILER_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Compiles `scriptPath` with the options of a release build, and asserts the size limit. */
export function checkBytecode({ platform, scriptPath }: Bundle): void {
  const host = `${process.platform}-${process.arch}`;
  const compilerPath = COMPILER_PATHS[host];
  if (!compilerPath) {
    console.warn(`  SKIPPED: the ${platform} bytecode and its size. hermesc has no ${host} build.`);
    return;
  }
  const compiler = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    compilerPath,
  );
  const bytecodePath = `${scriptPath}.hbc`;
  // -output-source-map moves the debug information out of the bytecode.
  const options = ['-emit-binary', '-O', '-w', '-output-source-map'];
  runCommand(compiler, [...options, '-out', bytecodePath, scriptPath]);

  const megabytes = fs.statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  console.log(`  ${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  assert.ok(megabytes <= MAX_MEGABYTES, `The ${platform} bytecode exceeds ${MAX_MEGABYTES} MB.`);
}
