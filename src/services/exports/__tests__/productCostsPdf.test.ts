import { buildHoopsShop } from '@test/builders';

import { exportProductCostsPdf } from '../productCostsPdf';
import { capturePdf } from './exportHelpers';

async function captureRows(product) {
  const data = buildHoopsShop({ product });
  return (await capturePdf((adapters) => exportProductCostsPdf(adapters, data))).rows;
}

describe('exportProductCostsPdf', () => {
  it('opens with the cost, price, profit and margin of each product', async () => {
    const rows = await captureRows({ sellingPrice: 4000 });

    expect(rows[0]).toEqual(['Silver hoops', '$17.50', '$40.00', '$22.50', '56%']);
  });

  it('values the finished stock at cost', async () => {
    const rows = await captureRows({ finishedStock: 2 });

    expect(rows.slice(1, 3)).toEqual([
      ['Silver hoops', '2', '$17.50', '$35.00'],
      ['Total', '2', '$35.00'],
    ]);
  });

  it('breaks each product down to its lines', async () => {
    const rows = await captureRows({ sellingPrice: 4000 });

    expect(rows.slice(3)).toEqual([
      ['Materials', '$6.00'],
      ['Silver wire', '3 m', '$2.00 / m', '$6.00'],
      ['Labor', '30 min', '$20.00 / hour', '$10.00'],
      ['Other costs', '$1.50'],
      ['Packaging', '$1.50'],
      ['Total cost', '$17.50'],
      ['Selling price', '$40.00'],
      ['Profit', '$22.50'],
    ]);
  });

  it('shows no profit or margin for a product without a price', async () => {
    const rows = await captureRows({ sellingPrice: 0 });

    expect(rows[0]).toEqual(['Silver hoops', '$17.50', 'No price yet', '–', '–']);
  });
});
