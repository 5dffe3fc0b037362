import { readDeviceAsset } from '../readDeviceAsset';

jest.mock('../../../assets/dictionary/assetModules', () => ({
  ASSET_MODULES: { 'en-sounds': () => 7 },
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (moduleId) => ({
      downloadAsync: async () => ({ localUri: `file:///cache/${moduleId}.dict` }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ text: async () => `text of ${uri}` })),
}));

test('reads the local file of a bundled asset', async () => {
  await expect(readDeviceAsset('en-sounds')).resolves.toBe('text of file:///cache/7.dict');
});

test('rejects with the name of an asset that was not built', async () => {
  await expect(readDeviceAsset('en-forms-0')).rejects.toThrow('"en-forms-0" is missing');
});
