export const pdfStrings = {
  subtitle: (date: string, currencyCode: string, currencyName?: string): string =>
    `Prepared ${date} · Amounts in ${currencyCode}${currencyName ? ` (${currencyName})` : ''}`,
  amount: 'Amount',
  total: 'Total',
};

export const materialsPdfStrings = {
  title: 'Materials',
  materialCount: 'Materials listed',
  material: 'Material',
  price: 'Price',
  stock: 'In stock',
  stockValue: 'Stock value',
  valuationNote: 'Stock is valued at each material’s current price.',
};

export const productCostsPdfStrings = {
  title: 'Product costs',
  productCount: 'Products listed',
  finishedStock: 'Finished pieces in stock',
  product: 'Product',
  cost: 'Cost',
  price: 'Price',
  profit: 'Profit',
  margin: 'Margin',
  notApplicable: '–',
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
