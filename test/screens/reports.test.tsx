import { screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import { buildAppData, buildExpense, buildHoopsShop, buildSale } from '@test/builders';
import { dispatchEvent, fillFields, pressButton, pressControl } from '@test/support/interactions';
import { getFieldError, listLabels } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';
import { buildProducts } from '@test/support/shops';

function renderDashboard(records) {
  return renderApp({ data: buildAppData(records), initialUrl: '/dashboard' });
}

describe('Dashboard', () => {
  const salesOfTwoYears = [
    buildSale({ price: 1000, platform: 'Etsy', soldAt: '2025-12-24' }),
    buildSale({ price: 2000, platform: 'etsy ', soldAt: '2026-10-01' }),
    buildSale({ price: 4000, platform: '', soldAt: '2026-11-01' }),
  ];

  it('offers to record a sale when there is none', async () => {
    await renderDashboard();

    await pressButton('Record a sale');

    expect(screen).toHavePathname('/sale/new');
  });

  it('shows the figure of the month that is tapped among 12', async () => {
    await renderDashboard({ sales: salesOfTwoYears });

    await pressButton('December 2025, $10.00 profit');

    expect(listLabels(/^\w+ 202\d, /)).toHaveLength(12);
    expect(screen.getByTestId('selected-month-profit')).toHaveTextContent('$10.00');
  });

  it('totals each year', async () => {
    await renderDashboard({ sales: salesOfTwoYears });

    expect(listLabels(/^202\d,/)).toEqual([
      '2026, 2 sales · $60.00, $60.00 profit',
      '2025, 1 sale · $10.00, $10.00 profit',
    ]);
  });

  it('merges the spellings of a platform and names the blank one', async () => {
    await renderDashboard({ sales: salesOfTwoYears });

    expect(listLabels(/\d sales?,/)).toEqual([
      'No platform, 1 sale, $40.00',
      expect.stringMatching(/^Etsy, 2 sales, \$30\.00$/i),
    ]);
  });

  it('limits the breakdown to the chosen year', async () => {
    await renderDashboard({ sales: salesOfTwoYears });

    await dispatchEvent(screen.getByLabelText('2025'), 'press');

    expect(listLabels(/\d (sold|sales?),/)).toEqual([
      'Silver hoops (deleted), 1 sold, $10.00',
      'Etsy, 1 sale, $10.00',
    ]);
  });

  it('ranks the top 5 products by profit', async () => {
    const products = buildProducts(6);
    const sales = products.map(({ id }, index) =>
      buildSale({ productId: id, price: 100 * (index + 1) }),
    );
    await renderDashboard({ products, sales });

    expect(listLabels(/1 sold/)).toEqual(
      [6, 5, 4, 3, 2].map((number) => `Product ${number}, 1 sold, $${number}.00`),
    );
  });
});

describe('profit chart', () => {
  async function renderChartProps(monthlyProfits) {
    const sales = monthlyProfits.map((profit, index) =>
      buildSale({ price: 50_000 + profit, costSnapshot: 50_000, soldAt: `2026-0${index + 1}-01` }),
    );
    await renderDashboard({ sales });
    await dispatchEvent(screen.getByTestId('profit-plot'), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });
    return screen.UNSAFE_getByType(BarChart).props;
  }

  it.each([[[1500, -500, 1000]], [[-500, -1000]], [[500, -50_000]]])(
    'fits the profits %j into 150 points, with losses below the axis',
    async (monthlyProfits) => {
      const chart = await renderChartProps(monthlyProfits);

      expect(chart.data.map((bar) => bar.value).filter(Boolean)).toEqual(monthlyProfits);
      expect(chart.maxValue).toBeGreaterThanOrEqual(Math.max(...monthlyProfits));
      expect(chart.mostNegativeValue).toBeLessThanOrEqual(Math.min(...monthlyProfits));
      expect(chart.stepHeight * (chart.noOfSections + chart.noOfSectionsBelowXAxis)).toBeCloseTo(
        150,
      );
    },
  );
});

describe('Expenses', () => {
  const data = buildAppData({ expenses: [buildExpense({ label: 'Stall fee' })] });

  it('adds a dated expense from the Dashboard', async () => {
    const { adapters } = await renderDashboard();
    adapters.pickDate.mockReturnValueOnce('2026-10-03');
    await pressButton('Expenses');

    await pressButton('Add expense');
    await fillFields({ 'What for': 'Boxes', Amount: '12.50' });
    await pressButton('Date');
    await pressControl('radio', 'Materials and packaging');
    await pressButton('Save');

    expect(listLabels(/\$/)).toEqual(['Boxes, Oct 3 · Materials, $12.50']);
  });

  it('requires a name and an amount', async () => {
    await renderApp({ initialUrl: '/expense/new' });

    await pressButton('Save');

    expect(['What for', 'Amount'].map(getFieldError)).toEqual(['Enter a name', 'Enter an amount']);
  });

  it('edits an expense', async () => {
    await renderApp({ data, initialUrl: '/expenses' });

    await pressButton('Stall fee');
    await fillFields({ Amount: '35' });
    await pressButton('Save');

    expect(listLabels(/\$/)).toEqual(['Stall fee, Today · Overhead, $35.00']);
  });

  it('deletes an expense after confirmation', async () => {
    await renderApp({ data, initialUrl: '/expenses' });

    await pressButton('Stall fee');
    await pressButton('Delete expense');
    await pressButton('Delete');

    expect(screen.getByText('No expenses yet')).toBeOnTheScreen();
  });
});

describe('year report', () => {
  it('subtracts overhead but not material purchases', async () => {
    await renderDashboard({
      sales: [buildSale({ price: 90_000, costSnapshot: 40_000, materialCostSnapshot: 40_000 })],
      expenses: [
        buildExpense({ category: 'overhead', amount: 30_000 }),
        buildExpense({ category: 'materials', amount: 55_000 }),
      ],
    });

    await pressButton(/^2026, 1 sale/);

    expect(listLabels(/before paying|bought/)).toEqual([
      'Profit before paying yourself, $200.00',
      'Materials and packaging bought in 2026, $550.00',
    ]);
  });

  it('leads from revenue to the sales profit, then adds own labor back', async () => {
    const sale = buildSale({
      costSnapshot: 1750,
      materialCostSnapshot: 600,
      laborCostSnapshot: 1000,
      feeAmount: 425,
    });
    await renderApp({ data: buildHoopsShop({ sales: [sale] }), initialUrl: '/report/2026' });

    expect(listLabels(/\$[1-9]/)).toEqual([
      'Revenue, 1 sale, $40.00',
      'Materials in the pieces sold, −$6.00',
      'Other costs, −$1.50',
      'Platform fees, −$4.25',
      'Your own labor, −$10.00',
      'Sales profit, $18.25',
      'Your own labor, added back, +$10.00',
      'Profit before paying yourself, $28.25',
      'Value in stock today, $20.00',
      'November, 1 sale, $18.25',
    ]);
  });
});
