import assert from 'node:assert/strict';

import { devDependencies } from '../../package.json';
import type { Bundle } from './exportBundles';

const FORBIDDEN_PATH_PATTERNS = [
  /^\/(dev|test|scripts)\//,
  /\/__tests__\//,
  // Dictionary data ships only as .dict assets, which the generated assetModules.ts lists.
  /^\/content\/glossaries\//,
  /^\/app\/assets\/dictionary\/(?!assetModules\.ts$|.+\.dict$)/,
];

const EXPECTED_FONTS = [
  'Inter_400Regular.ttf',
  'Inter_500Medium.ttf',
  'Inter_600SemiBold.ttf',
  'Inter_700Bold.ttf',
  'Inter_800ExtraBold.ttf',
  'Ionicons.ttf',
];

function isForbiddenModule(modulePath: string): boolean {
  return (
    FORBIDDEN_PATH_PATTERNS.some((pattern) => pattern.test(modulePath)) ||
    // The dictionary's source packages are among these.
    Object.keys(devDependencies).some((name) => modulePath.startsWith(`/node_modules/${name}/`))
  );
}

export function checkBundleContents({ platform, modulePaths, assetFileNames }: Bundle): void {
  // Also proves that the paths have the form that FORBIDDEN_PATH_PATTERNS assumes.
  assert.ok(modulePaths.includes('/index.ts'), `The ${platform} bundle lacks /index.ts.`);
  assert.deepEqual(modulePaths.filter(isForbiddenModule), []);
  assert.ok(
    assetFileNames.some((name) => name.endsWith('.dict')),
    `The ${platform} export has no .dict asset.`,
  );
  assert.deepEqual(assetFileNames.filter((name) => /\.[ot]tf$/.test(name)).sort(), EXPECTED_FONTS);
}
