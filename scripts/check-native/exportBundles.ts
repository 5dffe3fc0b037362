import fs from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runCommand } from './runCommand';

const PLATFORMS = ['ios', 'android'] as const;

export interface Bundle {
  platform: (typeof PLATFORMS)[number];
  scriptPath: string;
  /** The path of each module from the project's root, with a leading slash. */
  modulePaths: string[];
  assetFileNames: string[];
}

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});
const assetMapSchema = z.record(
  z.string(),
  z.object({ name: z.string(), type: z.string(), fileHashes: z.array(z.string()) }),
);
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

/**
 * Exports unminified JavaScript, which is what a release build passes to the Hermes compiler.
 * A source map of bytecode would omit the modules that hold only data.
 */
export function exportBundles(outputDirectory: string): Bundle[] {
  runCommand('npx', [
    ...['expo', 'export', '--output-dir', outputDirectory],
    ...['--no-bytecode', '--no-minify', '--source-maps', '--dump-assetmap'],
  ]);
  const metadata = metadataSchema.parse(readJson(path.join(outputDirectory, 'metadata.json')));
  const assetMap = assetMapSchema.parse(readJson(path.join(outputDirectory, 'assetmap.json')));

  return PLATFORMS.map((platform) => {
    const { bundle, assets } = metadata.fileMetadata[platform];
    const scriptPath = path.join(outputDirectory, bundle);
    const assetHashes = new Set(assets.map((asset) => path.basename(asset.path)));
    return {
      platform,
      scriptPath,
      modulePaths: sourceMapSchema.parse(readJson(`${scriptPath}.map`)).sources,
      assetFileNames: Object.values(assetMap)
        .filter(({ fileHashes }) => fileHashes.some((hash) => assetHashes.has(hash)))
        .map(({ name, type }) => `${name}.${type}`),
    };
  });
}
