import fc from 'fast-check';

import { FIELD_BOUNDS } from '@/core/bounds';
import { truncateText } from '@/core/text';

/** Text that breaks naive JSON, CSV, HTML or UTF-8 handling. The last is a lone surrogate. */
const AWKWARD_FRAGMENTS = [
  'ピアス',
  'Crème',
  'e\u0301',
  '🧶',
  '👩‍🎨',
  'شمع',
  '\u202e',
  '\ufeff',
  '\u2028',
  '\u0000',
  '\r\n',
  ' ',
  '"',
  ',',
  '\\',
  '=1+1',
  '<b>&',
  '__proto__',
  '\ud83e',
];

/** Any text of at most `maxLength` code points, sometimes exactly that many. */
export function createTextArbitrary(maxLength) {
  const fragment = fc.oneof(fc.constantFrom(...AWKWARD_FRAGMENTS), fc.string({ unit: 'grapheme' }));
  const shortText = fc.array(fragment, { maxLength: 4 }).map((fragments) => fragments.join(''));
  return fc
    .oneof(
      { weight: 4, arbitrary: shortText },
      { weight: 1, arbitrary: shortText.map((text) => text.repeat(maxLength)) },
    )
    .map((text) => truncateText(text, maxLength));
}

export function createNonBlankTextArbitrary(maxLength) {
  return createTextArbitrary(maxLength).filter((text) => text.trim() !== '');
}

/** Mostly from `min` to `typicalMax`, sometimes up to `max`. */
export function createIntegerArbitrary(min, typicalMax, max) {
  return fc.oneof(
    { weight: 18, arbitrary: fc.integer({ min, max: typicalMax }) },
    { weight: 1, arbitrary: fc.integer({ min, max }) },
    { weight: 1, arbitrary: fc.constant(max) },
  );
}

const QUANTITY_SCALE = 10 ** FIELD_BOUNDS.quantityDecimals;

export const positiveQuantityArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 1000 }),
  createIntegerArbitrary(1, 100 * QUANTITY_SCALE, FIELD_BOUNDS.quantity * QUANTITY_SCALE).map(
    (scaledQuantity) => scaledQuantity / QUANTITY_SCALE,
  ),
);

export const quantityArbitrary = fc.option(positiveQuantityArbitrary, { nil: 0 });

export const amountArbitrary = createIntegerArbitrary(0, 20_000, FIELD_BOUNDS.amount);

export const nameArbitrary = createNonBlankTextArbitrary(FIELD_BOUNDS.nameLength);

export const platformArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom('Etsy', 'etsy ', 'Market') },
  { weight: 1, arbitrary: createNonBlankTextArbitrary(FIELD_BOUNDS.platformLength) },
);

export const dateKeyArbitrary = fc
  .date({ min: new Date('2024-01-01'), max: new Date('2026-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

export const feeRuleArbitrary = fc.record({
  platform: platformArbitrary,
  feePercent: createIntegerArbitrary(0, 3000, 10_000).map((basisPoints) => basisPoints / 100),
  fixedAmount: createIntegerArbitrary(0, 200, FIELD_BOUNDS.amount),
});
