import { createNumberFormatter } from '@/i18n/numberFormat';
import { exportMaterialsPdf } from '@/services/exports/materialsPdf';
import {
  buildAppData,
  buildHoopsShop,
  buildMaterial,
  buildMaterialInput,
  buildPhoto,
  buildProduct,
  buildProductInput,
  buildSaleInput,
} from '@test/builders';
import { createTestStore, loadStoredData } from '@test/createTestStore';
import { US_LOCALE } from '@test/fakes/fakeAdapters';

const HOOPS_SALE = buildSaleInput({ productId: 'hoops' });

describe('the free limits', () => {
  /** Holds `excessCount` more than the 30 materials and 10 products that are free. */
  function createStoreAtLimit({ excessCount = 0, proUnlocked = false } = {}) {
    const data = buildAppData({
      settings: { proUnlocked },
      materials: Array.from({ length: 30 + excessCount }, (_, index) =>
        buildMaterial({ id: `material-${index}` }),
      ),
      products: Array.from({ length: 10 + excessCount }, (_, index) =>
        buildProduct({ id: `product-${index}` }),
      ),
    });
    return createTestStore({ data });
  }

  describe.each([
    ['createMaterial', buildMaterialInput()],
    ['createProduct', buildProductInput()],
    ['duplicateProduct', 'product-0'],
  ])('%s', (actionName, argument) => {
    it.each([0, 5])('is refused at %i records above the limit', async (excessCount) => {
      const { actions } = await createStoreAtLimit({ excessCount });

      await expect(actions[actionName](argument)).rejects.toMatchObject({
        code: 'freeLimitReached',
      });
    });

    it('creates the last free record once when called twice at the same time', async () => {
      const { actions } = await createStoreAtLimit({ excessCount: -1 });

      const results = await Promise.allSettled([
        actions[actionName](argument),
        actions[actionName](argument),
      ]);

      expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
    });

    it('is allowed at the limit after the unlock', async () => {
      const { actions } = await createStoreAtLimit({ proUnlocked: true });

      await expect(actions[actionName](argument)).resolves.toEqual(expect.any(String));
    });
  });

  it.each([
    ['updateMaterial', ['material-0', { stock: 1 }]],
    ['deleteMaterial', ['material-0']],
    ['updateProduct', ['product-0', { sellingPrice: 1 }]],
    ['deleteProduct', ['product-0']],
    ['recordSale', [buildSaleInput({ productId: 'product-0' })]],
  ])('do not block %s', async (actionName, actionArguments) => {
    const { actions } = await createStoreAtLimit({ excessCount: 5 });

    const { previousData, nextData } = await actions[actionName](...actionArguments);

    expect(nextData).not.toEqual(previousData);
  });
});

describe('undoCommit', () => {
  it('leaves the first of two identical sales', async () => {
    const { actions, getData } = await createTestStore({ data: buildHoopsShop() });
    const [firstSale] = (await actions.recordSale(HOOPS_SALE)).nextData.sales;

    await actions.undoCommit(await actions.recordSale(HOOPS_SALE));

    expect(getData().sales).toEqual([firstSale]);
  });

  it('restores 4 m, not 6 m, after a production run that was 2 m short', async () => {
    const data = buildHoopsShop({ material: { stock: 4 } });
    const { actions, getData } = await createTestStore({ data });
    const commit = await actions.recordProduction('hoops', 2);
    expect(getData().materials[0].stock).toBe(0);

    await actions.undoCommit(commit);

    expect(getData().materials[0].stock).toBe(4);
  });

  it('does nothing after a later commit', async () => {
    const { actions, getData } = await createTestStore({ data: buildHoopsShop() });
    const earlierCommit = await actions.recordSale(HOOPS_SALE);
    const laterCommit = await actions.updateSettings({ proUnlocked: true });

    await actions.undoCommit(earlierCommit);

    expect(getData()).toBe(laterCommit.nextData);
  });

  it('does not restore a photo whose file was deleted', async () => {
    const photo = buildPhoto();
    const data = buildHoopsShop({ product: { photoId: photo.id }, photos: [photo] });
    const { actions, getData } = await createTestStore({ data });

    await actions.undoCommit(await actions.deleteProduct('hoops'));

    expect(getData().photos).toEqual([]);
  });
});

describe('changing the currency', () => {
  const YEN = { currencyCode: 'JPY', currencyDecimals: 0 };
  const DOLLAR = { currencyCode: 'USD', currencyDecimals: 2 };

  function formatSellingPrice({ settings, products }) {
    return createNumberFormatter(US_LOCALE, settings).formatMoney(products[0].sellingPrice);
  }

  it('reinterprets the stored amounts without converting them', async () => {
    const data = buildHoopsShop({ product: { sellingPrice: 1275 } });
    const { actions } = await createTestStore({ data });

    const yenCommit = await actions.updateSettings(YEN);
    const dollarCommit = await actions.updateSettings(DOLLAR);

    expect(formatSellingPrice(yenCommit.nextData)).toBe('¥1,275');
    expect(formatSellingPrice(dollarCommit.nextData)).toBe('$12.75');
  });

  it('survives a restart', async () => {
    const { adapters, actions } = await createTestStore();
    await actions.updateSettings(YEN);

    const { getData } = await createTestStore({ adapters });

    expect(getData().settings).toMatchObject(YEN);
  });
});

describe('deleteAllData', () => {
  it('deletes the last exported file', async () => {
    const { adapters, actions, getData } = await createTestStore({ data: buildHoopsShop() });
    await exportMaterialsPdf(adapters, getData());

    await actions.deleteAllData();

    expect(adapters.cacheFiles.files.size).toBe(0);
  });

  it('keeps the unlock when only a chunk failed to load', async () => {
    const { adapters } = await createTestStore({
      data: buildHoopsShop({ settings: { proUnlocked: true } }),
    });
    adapters.storage.values.delete('materials/0');
    const { actions } = await createTestStore({ adapters });

    await actions.deleteAllData();

    expect(await loadStoredData(adapters)).toMatchObject({ settings: { proUnlocked: true } });
  });

  it('keeps only the unlock', async () => {
    const data = buildHoopsShop({ settings: { proUnlocked: true, defaultHourlyRate: 2000 } });
    const { adapters, actions } = await createTestStore({ data });

    await actions.deleteAllData();

    expect(await loadStoredData(adapters)).toEqual(
      buildAppData({ settings: { proUnlocked: true } }),
    );
  });
});
