import { buildFeeRule, buildSale } from '@test/builders';

import { proposeCorrectedFee } from '../feeProposal';

const FEE_RULES = [buildFeeRule({ platform: 'Etsy', feePercent: 9.5, fixedAmount: 45 })];

describe('proposeCorrectedFee', () => {
  it('proposes 4.25 when 400.00 is corrected to 40.00', () => {
    const sale = buildSale({ platform: 'Etsy', price: 40_000, feeAmount: 3845 });

    expect(proposeCorrectedFee(FEE_RULES, sale, 4000, 'Etsy')).toBe(425);
  });

  it('keeps an overwritten fee while the price and platform stay', () => {
    const sale = buildSale({ platform: 'Etsy', price: 4000, feeAmount: 900 });

    expect(proposeCorrectedFee(FEE_RULES, sale, 4000, 'etsy ')).toBe(900);
  });

  it.each([
    ['added postage', 925, 830],
    ['a third of the fixed amount', 395, 300],
  ])('keeps %s when 40.00 is corrected to 30.00', (_description, feeAmount, expectedFee) => {
    const sale = buildSale({ platform: 'Etsy', price: 4000, feeAmount });

    expect(proposeCorrectedFee(FEE_RULES, sale, 3000, 'Etsy')).toBe(expectedFee);
  });

  it('applies the whole rule to a sale that was recorded before it', () => {
    const sale = buildSale({ platform: 'Etsy', price: 40_000, feeAmount: 0 });

    expect(proposeCorrectedFee(FEE_RULES, sale, 4000, 'Etsy')).toBe(425);
  });

  it('proposes 0 when the sale moves to a platform without a rule', () => {
    const sale = buildSale({ platform: 'Etsy', price: 4000, feeAmount: 425 });

    expect(proposeCorrectedFee(FEE_RULES, sale, 4000, 'Market')).toBe(0);
  });

  it('keeps a fee that no rule set when the price changes', () => {
    const sale = buildSale({ platform: 'Market', price: 4000, feeAmount: 300 });

    expect(proposeCorrectedFee(FEE_RULES, sale, 4500, 'Market')).toBe(300);
  });
});
