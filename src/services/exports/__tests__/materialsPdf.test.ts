import { buildAppData, buildMaterial } from '@test/builders';
import { GERMAN_LOCALE } from '@test/fakes/fakeAdapters';

import { exportMaterialsPdf } from '../materialsPdf';
import { capturePdf } from './exportHelpers';

const wax = buildMaterial({
  name: 'Soy wax',
  unitPrice: 880,
  priceBaseQuantity: 1000,
  unitLabel: 'g',
  stock: 3400,
});

describe('exportMaterialsPdf', () => {
  it('lists the materials by name with price, stock, stock value and the total', async () => {
    const wire = buildMaterial({ name: 'Silver wire', unitPrice: 200, stock: 10, tags: ['metal'] });
    const data = buildAppData({ materials: [wax, wire] });

    const { rows } = await capturePdf((adapters) => exportMaterialsPdf(adapters, data));

    expect(rows).toEqual([
      ['Silver wire metal', '$2.00 / m', '10 m', '$20.00'],
      ['Soy wax', '$8.80 / 1,000 g', '3,400 g', '$29.92'],
      ['Total', '$49.92'],
    ]);
  });

  it('uses the separators of the phone', async () => {
    const data = buildAppData({ materials: [wax], settings: { currencyCode: 'EUR' } });

    const { rows } = await capturePdf(
      (adapters) => exportMaterialsPdf(adapters, data),
      GERMAN_LOCALE,
    );

    expect(rows[0]).toEqual(['Soy wax', '8,80 € / 1.000 g', '3.400 g', '29,92 €']);
  });
});
