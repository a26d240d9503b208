import { yearReportPdfText } from './pdf';

export const yearReportStrings = {
  ...yearReportPdfText,
  exportPdf: 'Export PDF',
  stockValueToday: 'Value in stock today',
  monthlySalesProfitTitle: 'Sales profit by month',
};
