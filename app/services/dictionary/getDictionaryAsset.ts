import { Asset } from 'expo-asset';

import { ASSET_MODULES } from '../../assets/dictionary/assetModules';

export function getDictionaryAsset(assetName: string): Asset {
  const requireModule = ASSET_MODULES[assetName];
  if (!requireModule) {
    throw new Error(`Dictionary asset "${assetName}" is missing. Run npm run build:dictionary.`);
  }
  return Asset.fromModule(requireModule());
}
