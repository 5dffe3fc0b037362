import { fork } from 'node:child_process';
import { once } from 'node:events';

import { type Language, LANGUAGES } from '../../app/domain/text/language';
import { ASSET_BUILDERS } from './assetBuilders';
import { writeAssetModules, writeAssets } from './writeAssets';

async function buildLanguage(language: Language): Promise<void> {
  const startTime = performance.now();
  const byteCount = writeAssets(language, await ASSET_BUILDERS[language]());
  const seconds = (performance.now() - startTime) / 1000;
  console.log(`${language}: ${(byteCount / 1e6).toFixed(1)} MB in ${seconds.toFixed(1)} s`);
}

/** Builds each language in a process of its own, so that the build uses every core. */
async function buildAllLanguages(): Promise<void> {
  await Promise.all(
    LANGUAGES.map(async (language) => {
      const childProcess = fork(__filename, [language]);
      await once(childProcess, 'exit');
      if (childProcess.exitCode !== 0) process.exitCode = 1;
    }),
  );
}

async function buildDictionary(languageArgument: string | undefined): Promise<void> {
  const language = LANGUAGES.find((candidate) => candidate === languageArgument);
  if (languageArgument !== undefined && !language) {
    throw new Error(`Unknown language "${languageArgument}"; expected ${LANGUAGES.join(', ')}.`);
  }
  await (language ? buildLanguage(language) : buildAllLanguages());
  writeAssetModules();
}

void buildDictionary(process.argv[2]);
