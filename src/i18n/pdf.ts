export const pdfText = {
  appName: 'Madeworth',
  subtitle: (date: string, currencyCode: string, currencyName?: string): string =>
    `Prepared ${date} · Amounts in ${currencyCode}${currencyName ? ` (${currencyName})` : ''}`,
  amount: 'Amount',
  total: 'Total',
};

export const materialsPdfText = {
  title: 'Materials',
  materialCount: 'Materials listed',
  material: 'Material',
  price: 'Price',
  stock: 'In stock',
  stockValue: 'Stock value',
  valuationNote: 'Stock is valued at each material’s current price.',
};

export const productCostsPdfText = {
  title: 'Product costs',
  productCount: 'Products listed',
  finishedStock: 'Finished pieces in stock',
  product: 'Product',
  cost: 'Cost',
  price: 'Price',
  profit: 'Profit',
  margin: 'Margin',
  noMargin: '–',
  stock: 'In stock',
  stockValue: 'Stock value at cost',
  costingNote:
    'Cost and profit are for one piece, at current material prices and before platform fees. Materials are rounded once, as a subtotal, so their lines can differ slightly from it.',
  breakdownTitle: 'Cost of one piece',
  quantity: 'Quantity',
  rate: 'Rate',
  materials: 'Materials',
  labor: 'Labor',
  minutes: (minutes: string): string => `${minutes} min`,
  hourlyRate: (amount: string): string => `${amount} / hour`,
  otherCosts: 'Other costs',
  totalCost: 'Total cost',
  sellingPrice: 'Selling price',
};

export const yearReportPdfText = {
  title: (year: string): string => `Year report ${year}`,
  statementTitle: 'Profit for the year',
  revenue: 'Revenue',
  materialsSold: 'Materials in the pieces sold',
  otherCosts: 'Other costs',
  fees: 'Platform fees',
  labor: 'Your own labor',
  salesProfit: 'Sales profit',
  laborAddedBack: 'Your own labor, added back',
  overhead: 'Overhead',
  profitBeforeOwnPay: 'Profit before paying yourself',
  disclaimer: 'These are your records, not tax advice.',
  materials: 'Materials',
  materialPurchases: (year: string): string => `Materials and packaging bought in ${year}`,
  stockValue: 'Value of materials in stock on the day this report was prepared',
  materialsNote:
    'Neither is subtracted above. Materials and packaging count as a cost once, when a piece is sold.',
  monthlyProfitTitle: 'Profit by month',
  monthlyCostsTitle: 'Cost of the pieces sold, by month',
  month: 'Month',
  saleCount: 'Pieces sold',
  expenseTitles: { overhead: 'Overhead expenses', materials: 'Materials and packaging bought' },
  expense: 'Expense',
  datePaid: 'Paid on',
};
