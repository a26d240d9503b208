import { screen } from '@testing-library/react-native';

import { buildAppData, buildHoopsShop } from '@test/builders';
import { loadStoredData } from '@test/createTestStore';
import { navigateBack } from '@test/support/deviceEvents';
import { fillFields, openTab, pressButton, pressControl } from '@test/support/interactions';
import { getField, getFieldError, listLabels, queryDialog } from '@test/support/queries';
import { renderApp, restartApp } from '@test/support/renderApp';

describe('Settings', () => {
  async function renderAndSaveSetting(title, textByLabel) {
    await renderApp({ data: buildHoopsShop(), initialUrl: '/settings' });
    await pressButton(title);
    await fillFields(textByLabel);
    await pressButton('Save');
  }

  it('opens from Home with the plan usage and the version', async () => {
    await renderApp({ data: buildHoopsShop() });

    await pressButton('Settings');

    expect(screen.getByTestId('screen')).toHaveTextContent(
      /Free plan.*1 of 30 materials.*1 of 10 products.*Madeworth version 1\.0\.0/,
    );
  });

  it('opens the privacy notice', async () => {
    await renderApp({ initialUrl: '/settings' });

    await pressButton('Privacy');

    expect(screen.getByText('Your records stay with you')).toBeOnTheScreen();
  });

  it('starts a new product with the default hourly rate', async () => {
    await renderAndSaveSetting('Default hourly rate', { 'Hourly rate': '18' });

    await navigateBack();
    await openTab('Products');
    await pressButton('Add product');

    expect(getField('Hourly rate')).toHaveDisplayValue('18.00');
  });

  it('suggests prices with the multiplier', async () => {
    await renderAndSaveSetting('Price multiplier', { Multiplier: '3' });

    await navigateBack();
    await openTab('Products');
    await pressButton('Silver hoops');

    expect(listLabels()).toContain('Suggested ×3, $52.50');
  });

  it('lists materials at the low-stock level', async () => {
    await renderAndSaveSetting('Low-stock level', { 'Low at': '10' });

    await navigateBack();

    expect(listLabels()).toContain('Silver wire, $2.00 / m, 10 m left');
  });

  it.each([
    ['0.5', 'Enter 1 or more'],
    ['21', 'Enter 20 or less'],
  ])('refuses the multiplier %s', async (text, expectedMessage) => {
    await renderAndSaveSetting('Price multiplier', { Multiplier: text });

    expect(getFieldError('Multiplier')).toBe(expectedMessage);
  });

  it('deletes all data after confirmation and keeps the unlock', async () => {
    const settings = { proUnlocked: true };
    const { adapters } = await renderApp({
      data: buildHoopsShop({ settings }),
      initialUrl: '/settings',
    });

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(await loadStoredData(adapters)).toEqual(buildAppData({ settings }));
  });
});

describe('currency', () => {
  const data = buildHoopsShop({ product: { sellingPrice: 1275 } });

  async function chooseCurrency(currencyCode) {
    await pressButton('Currency');
    await fillFields({ 'Search by name or code': currencyCode });
    await pressControl('radio', currencyCode);
  }

  it('finds a currency by name', async () => {
    await renderApp({ initialUrl: '/settings/currency' });

    await fillFields({ 'Search by name or code': 'yen' });

    expect(screen.getByRole('radio')).toHaveTextContent(/JPY/);
  });

  it('warns with an amount from the records before and after', async () => {
    await renderApp({ data, initialUrl: '/settings' });

    await chooseCurrency('JPY');

    expect(queryDialog()).toHaveTextContent(/not converted.*Silver hoops.*\$12\.75.*¥1,275/);
  });

  it('keeps the currency when the warning is cancelled', async () => {
    const { adapters } = await renderApp({ data, initialUrl: '/settings' });

    await chooseCurrency('JPY');
    await pressButton('Cancel');

    expect(await loadStoredData(adapters)).toEqual(data);
  });

  it('is still JPY after a restart', async () => {
    const { adapters } = await renderApp({ data, initialUrl: '/settings' });
    await chooseCurrency('JPY');
    await pressButton('Switch currency');

    await restartApp({ adapters, initialUrl: '/settings' });

    expect(listLabels()).toContain('Currency, JPY ¥');
  });

  it('restores every amount after switching to JPY and back', async () => {
    const { adapters } = await renderApp({ data, initialUrl: '/settings' });

    await chooseCurrency('JPY');
    await pressButton('Switch currency');
    await chooseCurrency('USD');
    await pressButton('Switch currency');

    expect(await loadStoredData(adapters)).toEqual(data);
  });
});
