import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { resolveIosLinking } from './autolinking';

const LOCAL_MODULE_CLASSES = ['BackupExclusionModule', 'TextRecognitionModule'];

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-launcher adds this key, and its build phase deletes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

function checkPermissions(iosDirectory: string): void {
  const infoPlist = fs.readFileSync(path.join(iosDirectory, 'Readlark/Info.plist'), 'utf8');
  const xcodeProjectPath = path.join(iosDirectory, 'Readlark.xcodeproj/project.pbxproj');

  assert.deepEqual(infoPlist.match(/\w+UsageDescription/g)?.sort(), EXPECTED_USAGE_KEYS);
  assert.ok(
    !infoPlist.includes('Allow $(PRODUCT_NAME)'),
    "Info.plist has a library's default usage description.",
  );
  assert.ok(!infoPlist.includes('UIBackgroundModes'), 'Info.plist declares UIBackgroundModes.');
  assert.ok(
    fs.readFileSync(xcodeProjectPath, 'utf8').includes('Delete :NSLocalNetworkUsageDescription'),
    'No build phase deletes NSLocalNetworkUsageDescription from release builds.',
  );
}

export function checkIosProject(iosDirectory: string): void {
  const { moduleClasses, podspecPaths } = resolveIosLinking();
  for (const moduleClass of LOCAL_MODULE_CLASSES) {
    assert.ok(moduleClasses.includes(moduleClass), `${moduleClass} is not autolinked on iOS.`);
  }
  for (const filePath of [path.join(iosDirectory, 'Podfile'), ...podspecPaths]) {
    assert.ok(!/MLKit/i.test(fs.readFileSync(filePath, 'utf8')), `${filePath} depends on ML Kit.`);
  }
  checkPermissions(iosDirectory);
}
