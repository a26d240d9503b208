import { createFakeStorage } from '@test/fakes/fakeStorage';

import { createScriptedBilling } from '../scriptedBilling';

const NOT_PURCHASED = { status: 'cancelled', reason: 'notPurchased' };

describe('createScriptedBilling', () => {
  it('has nothing to restore before a purchase', async () => {
    const billing = createScriptedBilling('ok', createFakeStorage());

    expect(await billing.restore()).toEqual(NOT_PURCHASED);
  });

  it('restores a purchase from an earlier launch', async () => {
    const storage = createFakeStorage();

    await createScriptedBilling('ok', storage).buy();

    expect(await createScriptedBilling('ok', storage).restore()).toEqual({ status: 'ok' });
  });

  it('does not record a pending purchase', async () => {
    const storage = createFakeStorage();

    await createScriptedBilling('pending', storage).buy();

    expect(await createScriptedBilling('ok', storage).restore()).toEqual(NOT_PURCHASED);
  });
});
