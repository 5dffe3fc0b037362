import { createPromiseCache } from '../createPromiseCache';

test('evicts the least recently used key when it is full', async () => {
  const getValue = createPromiseCache(2);
  const loadedKeys = [];

  for (const key of ['a', 'b', 'a', 'c', 'a', 'b']) {
    await getValue(key, async () => loadedKeys.push(key));
  }

  expect(loadedKeys).toEqual(['a', 'b', 'c', 'b']);
});
