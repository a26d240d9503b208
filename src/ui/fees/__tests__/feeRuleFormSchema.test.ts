import { dollarFormatter, getMessagesByPath } from '@test/support/formSchemas';

import { createFeeRuleFormSchema } from '../feeRuleFormSchema';

describe('createFeeRuleFormSchema', () => {
  const schema = createFeeRuleFormSchema(dollarFormatter, []);

  it('accepts a percent sign and a blank fixed amount', () => {
    expect(schema.parse({ platform: ' Etsy ', feePercent: '6.5%', fixedAmount: '' })).toEqual({
      platform: 'Etsy',
      feePercent: 6.5,
      fixedAmount: 0,
    });
  });

  it('refuses a blank platform and more than 100 percent', () => {
    expect(getMessagesByPath(schema, { platform: '', feePercent: '101', fixedAmount: '' })).toEqual(
      { platform: 'Enter a name', feePercent: 'Enter 100 or less' },
    );
  });
});
