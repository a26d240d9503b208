/** Upper bounds of stored fields. Lengths count Unicode code points. */
export const FIELD_BOUNDS = {
  nameLength: 80,
  unitLabelLength: 20,
  tagLength: 40,
  platformLength: 40,
  noteLength: 500,
  /** Minor units. */
  amount: 9_999_999_999_999,
  quantity: 999_999_999,
  quantityDecimals: 6,
  productionMinutes: 100_000,
  finishedStock: 999_999,
  /** Pieces in one order or one production run. */
  pieceCount: 9_999,
  priceMultiplier: 20,
  feePercent: 100,
  /** Decimals of `priceMultiplier` and `feePercent`. */
  rateDecimals: 2,
  tagCount: 50,
  materialPhotoCount: 5,
  materialLineCount: 100,
  otherCostCount: 30,
  feeRuleCount: 50,
} as const;
