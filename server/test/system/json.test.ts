import fc from 'fast-check';
import { expect, test } from 'vitest';
import { objectJson, plainJson } from '../../src/db/json';

test('a page is whole, however many bytes its letters take', () => {
  const anyText = fc.string({ unit: fc.constantFrom('a', 'b', 'é', '画', '🔋'), size: 'small' });
  fc.assert(
    fc.property(fc.array(anyText), anyText, (items, next) => {
      const page = objectJson({ next }, { items: items.map(plainJson) });
      expect(JSON.parse(page.toString())).toEqual({ items, next });
    }),
    { seed: 1, numRuns: 500 },
  );
});
