import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { resolveAndroidLinking } from './autolinking';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const LOCAL_MODULE_CLASS = 'app.readlark.textrecognition.TextRecognitionModule';

const EXPECTED_RELEASE_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
];

function findManifests(projectDirectories: readonly string[], sourceSet: string): string[] {
  return projectDirectories
    .map((directory) => path.join(directory, 'src', sourceSet, 'AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

/**
 * Merges permissions as Gradle does, in ascending priority: libraries, then the app's `main`
 * source set, then its `buildType`. The manifests of Maven dependencies are not available.
 */
async function mergePermissions(
  appDirectory: string,
  libraryDirectories: readonly string[],
  buildType: 'debug' | 'release',
): Promise<string[]> {
  const manifestPaths = [libraryDirectories, [appDirectory]].flatMap((directories) => [
    ...findManifests(directories, 'main'),
    ...findManifests(directories, buildType),
  ]);
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

function checkRecordingsExcluded(rulesPath: string, element: string): void {
  const rules = fs.readFileSync(rulesPath, 'utf8');
  const content = new RegExp(`<${element}>(.*)</${element}>`, 's').exec(rules)?.[1];
  assert.ok(
    content?.includes('<exclude domain="file" path="recordings" />'),
    `<${element}> in ${rulesPath} does not exclude recordings.`,
  );
}

async function checkBackupRules(mainDirectory: string): Promise<void> {
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const attributes = getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes['android:allowBackup'], 'true');
  assert.equal(attributes['android:fullBackupContent'], '@xml/backup_rules');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const xmlDirectory = path.join(mainDirectory, 'res/xml');
  checkRecordingsExcluded(path.join(xmlDirectory, 'backup_rules.xml'), 'full-backup-content');
  for (const element of ['cloud-backup', 'device-transfer']) {
    checkRecordingsExcluded(path.join(xmlDirectory, 'data_extraction_rules.xml'), element);
  }
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const { moduleClasses, sourceDirectories } = resolveAndroidLinking();
  assert.ok(
    moduleClasses.includes(LOCAL_MODULE_CLASS),
    `${LOCAL_MODULE_CLASS} is not autolinked on Android.`,
  );

  const appDirectory = path.join(androidDirectory, 'app');
  const releasePermissions = await mergePermissions(appDirectory, sourceDirectories, 'release');
  assert.deepEqual(releasePermissions, EXPECTED_RELEASE_PERMISSIONS);
  const debugPermissions = await mergePermissions(appDirectory, sourceDirectories, 'debug');
  assert.ok(
    debugPermissions.includes('android.permission.INTERNET'),
    'Debug builds lack INTERNET, which Metro needs.',
  );

  await checkBackupRules(path.join(appDirectory, 'src/main'));
}
