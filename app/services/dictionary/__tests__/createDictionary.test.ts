import { createDictionary } from '../createDictionary';

function createReader() {
  return jest.fn(async (assetName) => (assetName.endsWith('sounds') ? '["\\n"]' : '{}'));
}

test('reads no asset until the first request', () => {
  const readAsset = createReader();

  createDictionary(readAsset);

  expect(readAsset).not.toHaveBeenCalled();
});

test('reads a shard once for concurrent and repeated look-ups', async () => {
  const readAsset = createReader();
  const dictionary = createDictionary(readAsset);

  await Promise.all([
    dictionary.lookUpWord('cat', 'en', 'uk'),
    dictionary.lookUpWord('Cat', 'en', 'us'),
  ]);
  await dictionary.lookUpWord('cat', 'en', 'uk');

  expect(readAsset).toHaveBeenCalledTimes(1);
});

test.each([
  ['unreadable', () => Promise.reject(new Error('Read failed'))],
  ['truncated', () => Promise.resolve('{"cat":[')],
])(
  'rejects if a shard is %s, and reads it again on the next look-up',
  async (_, readFaultyAsset) => {
    const dictionary = createDictionary(createReader().mockImplementationOnce(readFaultyAsset));

    await expect(dictionary.lookUpWord('cat', 'en', 'uk')).rejects.toThrow();
    await expect(dictionary.lookUpWord('cat', 'en', 'uk')).resolves.toMatchObject({ entries: [] });
  },
);

test('loads a pronunciation table again after a failure, then keeps it', async () => {
  const dictionary = createDictionary(
    createReader().mockRejectedValueOnce(new Error('Read failed')),
  );

  await expect(dictionary.loadPronunciations('en')).rejects.toThrow('Read failed');
  const table = await dictionary.loadPronunciations('en');

  expect(await dictionary.loadPronunciations('en')).toBe(table);
});
