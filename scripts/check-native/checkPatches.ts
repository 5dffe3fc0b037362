import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';
import { runCommand } from './runCommand';

function readLibraryFile(filePath: string): string {
  return fs.readFileSync(path.join(PROJECT_DIRECTORY, 'node_modules', filePath), 'utf8');
}

function checkPatchesApplied(): void {
  for (const name of fs.readdirSync(path.join(PROJECT_DIRECTORY, 'patches'))) {
    // Only an applied patch can be reversed.
    runCommand('git', ['apply', '--reverse', '--check', `patches/${name}`]);
  }
}

function checkPdfBuildFixes(): void {
  const directory = 'react-native-pdf-thumbnail/android';
  const moduleSource = readLibraryFile(
    `${directory}/src/main/java/org/songsterq/pdfthumbnail/PdfThumbnailModule.kt`,
  );
  assert.ok(
    !moduleSource.includes('bitmap.config'),
    'PdfThumbnailModule.kt passes the nullable bitmap.config, which does not compile.',
  );
  assert.ok(
    readLibraryFile(`${directory}/build.gradle`).includes('namespace "org.songsterq.pdfthumbnail"'),
    'The Gradle namespace of react-native-pdf-thumbnail differs from its Kotlin package.',
  );
}

function checkOnDeviceGuard(): void {
  const source = readLibraryFile('expo-speech-recognition/ios/ExpoSpeechRecognizer.swift');
  const codeBeforeRequest = /func startRecognizer\(.*?Self\.prepareRequest\(/s.exec(source)?.[0];
  const guardPattern =
    /if options\.requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{[^}]*\breturn\b/;
  assert.ok(
    guardPattern.test(codeBeforeRequest ?? ''),
    'startRecognizer does not return for a locale with no local model, so audio would go to Apple.',
  );
}

/** The fixes are also asserted in the source, so that deleting a patch file fails the check. */
export function checkPatches(): void {
  checkPatchesApplied();
  checkPdfBuildFixes();
  checkOnDeviceGuard();
}
