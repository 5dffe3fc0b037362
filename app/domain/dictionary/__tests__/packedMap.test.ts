import fc from 'fast-check';

import { createPackedMap, getPackedValue } from '../packedMap';

test('returns the same value as the source map for any key', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', 'é', '가', ' '), maxLength: 3 });

  fc.assert(
    fc.property(fc.array(fc.tuple(text, text), { size: 'medium' }), text, (entries, otherKey) => {
      const map = new Map(entries);
      const packedMap = createPackedMap(map);

      for (const key of [...map.keys(), otherKey]) {
        expect(getPackedValue(packedMap, key)).toBe(map.get(key));
      }
    }),
    { seed: 1 },
  );
});
