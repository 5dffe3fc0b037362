import { File } from 'expo-file-system';

import { getDictionaryAsset } from './getDictionaryAsset';

export async function readDeviceAsset(assetName: string): Promise<string> {
  // In a release build this uses no network: iOS returns the file in the app bundle, and Android
  // copies the raw resource to the cache directory.
  const { localUri } = await getDictionaryAsset(assetName).downloadAsync();
  if (localUri === null) throw new Error(`Dictionary asset "${assetName}" has no localUri.`);
  return new File(localUri).text();
}
