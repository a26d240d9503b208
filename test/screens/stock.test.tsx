import { screen } from '@testing-library/react-native';

import { buildHoopsShop, TODAY } from '@test/builders';
import { loadStoredData } from '@test/createTestStore';
import { fillFields, openTab, pressButton, pressControl } from '@test/support/interactions';
import { getControl, getField, getFieldError, getTab, listLabels } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';

describe('Shopping Memo', () => {
  const data = buildHoopsShop({ material: { stock: 4.4 } });

  async function restockWire(textByLabel) {
    await pressControl('checkbox', 'Silver wire');
    await fillFields(textByLabel);
    await pressButton('Add');
  }

  it('counts the low-stock materials on its tab', async () => {
    await renderApp({ data });

    expect(getTab('Shopping')).toHaveAccessibleName('Shopping, 1 to restock');
  });

  it('keeps 4.4 + 0.2 + 0.4 listed at the threshold of 5', async () => {
    await renderApp({ data, initialUrl: '/shopping' });

    await restockWire({ Restock: '0.2' });
    await restockWire({ Restock: '0.4' });

    expect(getControl('checkbox', 'Silver wire, 5 m left · $2.00 / m')).not.toBeChecked();
  });

  it('refuses a restock of 0', async () => {
    await renderApp({ data, initialUrl: '/shopping' });

    await restockWire({ Restock: '0' });

    expect(getFieldError('Restock')).toBe('Enter more than 0');
  });

  it('shows the new stock and price before confirming', async () => {
    await renderApp({ data, initialUrl: '/shopping' });

    await pressControl('checkbox', 'Silver wire');
    await fillFields({ Restock: '10', 'Paid (optional)': '25' });

    expect(screen.getByText('Stock becomes 14.4 m. Price becomes $2.50 per m.')).toBeOnTheScreen();
  });

  it('records what was paid as the new price and a materials expense', async () => {
    const { adapters } = await renderApp({ data, initialUrl: '/shopping' });

    await restockWire({ Restock: '1000', 'Paid (optional)': '5.00' });

    expect(await loadStoredData(adapters)).toMatchObject({
      materials: [{ stock: 1004.4, unitPrice: 500, priceBaseQuantity: 1000 }],
      expenses: [{ amount: 500, category: 'materials', paidAt: TODAY }],
    });
  });

  it('reverts the stock, price and expense on Undo', async () => {
    const { adapters } = await renderApp({ data, initialUrl: '/shopping' });
    await restockWire({ Restock: '10', 'Paid (optional)': '25' });

    await pressButton('Undo');

    expect(await loadStoredData(adapters)).toEqual(data);
    expect(getControl('checkbox', 'Silver wire')).not.toBeChecked();
  });

  it('keeps the typed quantity of a row that is unchecked and checked again', async () => {
    await renderApp({ data, initialUrl: '/shopping' });
    await pressControl('checkbox', 'Silver wire');
    await fillFields({ Restock: '10' });

    await pressControl('checkbox', 'Silver wire');
    await pressControl('checkbox', 'Silver wire');

    expect(getField('Restock')).toHaveDisplayValue('10');
  });

  it('lists a material unchecked after it has left the memo and returned', async () => {
    await renderApp({ data, initialUrl: '/shopping' });
    await pressControl('checkbox', 'Silver wire');

    await openTab('Materials');
    for (const stock of ['20', '3']) {
      await pressButton('Silver wire');
      await fillFields({ 'In stock': stock });
      await pressButton('Save');
    }
    await openTab('Shopping');

    expect(getControl('checkbox', 'Silver wire')).not.toBeChecked();
  });

  it('shares the list as text', async () => {
    const { adapters } = await renderApp({ data, initialUrl: '/shopping' });

    await pressButton('Share the list');

    expect(adapters.sharing.shareMessage).toHaveBeenCalledWith(
      'Shopping Memo\n• Silver wire (4.4 m left · $2.00 / m)',
    );
  });
});

describe('restocking from the material form', () => {
  async function renderRestockedForm() {
    const app = await renderApp({
      data: buildHoopsShop({ material: { stock: 10 } }),
      initialUrl: '/material/wire/edit',
    });
    await fillFields({ Name: 'Fine wire' });
    await pressButton('Restock this material');
    await fillFields({ Restock: '20', 'Paid (optional)': '50' });
    await pressButton('Add to stock');
    return app;
  }

  function listFieldTexts() {
    return ['Name', 'Price', 'Per', 'In stock'].map((label) => getField(label).props.value);
  }

  it('shows the new stock and price and keeps the other edits', async () => {
    await renderRestockedForm();

    expect(listFieldTexts()).toEqual(['Fine wire', '50.00', '20', '30']);
  });

  it('shows the earlier stock and price after Undo', async () => {
    await renderRestockedForm();

    await pressButton('Undo');

    expect(listFieldTexts()).toEqual(['Fine wire', '2.00', '1', '10']);
  });

  it('keeps the restock when the form is saved', async () => {
    const { adapters } = await renderRestockedForm();

    await pressButton('Save');

    expect(await loadStoredData(adapters)).toMatchObject({
      materials: [{ name: 'Fine wire', stock: 30, unitPrice: 5000 }],
    });
  });
});

describe('Make', () => {
  const data = buildHoopsShop({ material: { stock: 4 }, product: { finishedStock: 2 } });

  async function renderSheetForTwoPieces() {
    const app = await renderApp({ data, initialUrl: '/product/hoops' });
    await pressButton('Make');
    await pressButton('Increase Pieces made');
    return app;
  }

  it('shows how many pieces the stock allows and what is short', async () => {
    await renderSheetForTwoPieces();

    expect(screen.getByText('Enough materials for 1')).toBeOnTheScreen();
    expect(listLabels()).toContain('Silver wire, Uses 6 m · you have 4 m, 2 m short');
  });

  it('raises the finished stock and lowers the material to no less than 0', async () => {
    const { adapters } = await renderSheetForTwoPieces();

    await pressButton('Add 2 to stock');

    expect(await loadStoredData(adapters)).toMatchObject({
      materials: [{ stock: 0 }],
      products: [{ finishedStock: 4 }],
    });
  });

  it('restores both stocks exactly on Undo', async () => {
    const { adapters } = await renderSheetForTwoPieces();
    await pressButton('Add 2 to stock');

    await pressButton('Undo');

    expect(await loadStoredData(adapters)).toEqual(data);
  });
});
