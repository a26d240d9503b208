import { html } from './html';

/** Uses rules and text color only: print renderers drop backgrounds by default. */
export const PDF_STYLES = html`<style>
  @page {
    margin: 15mm;
  }
  @page {
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font:
        8pt system-ui,
        sans-serif;
    }
  }
  :root {
    --primary: #16483a;
    --text: #17221d;
    --secondary: #55615a;
    --divider: #dadfd7;
    --loss: #b0341b;
  }
  body {
    margin: 0;
    color: var(--text);
    font:
      9pt/1.35 system-ui,
      -apple-system,
      Roboto,
      sans-serif;
    font-variant-numeric: tabular-nums;
    -webkit-text-size-adjust: none;
  }
  h1,
  h2,
  h3,
  p,
  dl,
  dd {
    margin: 0;
  }
  h1,
  h2,
  .brand {
    color: var(--primary);
  }
  h1 {
    font-size: 22pt;
  }
  h2 {
    margin: 16pt 0 4pt;
    font-size: 12pt;
  }
  h3 {
    font-size: 10.5pt;
    color: var(--text);
  }
  h2,
  thead {
    break-after: avoid;
  }
  header {
    padding-bottom: 8pt;
    border-bottom: 2pt solid var(--primary);
  }
  .brand {
    font-weight: 700;
  }
  .secondary,
  dt,
  th {
    color: var(--secondary);
    font-size: 8pt;
    font-weight: 400;
  }
  .note {
    margin-top: 6pt;
    break-before: avoid;
  }
  .loss {
    color: var(--loss);
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 6pt 28pt;
    margin: 12pt 0;
  }
  dd {
    font-size: 14pt;
    font-weight: 700;
    white-space: nowrap;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr,
  section {
    break-inside: avoid;
  }
  th,
  td {
    padding: 3pt 0 3pt 9pt;
    text-align: right;
  }
  th {
    border-bottom: 1pt solid var(--primary);
    font-weight: 600;
    vertical-align: bottom;
  }
  td {
    border-bottom: 0.5pt solid var(--divider);
    vertical-align: top;
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
  }
  .text {
    min-width: 18mm;
    text-align: left;
    overflow-wrap: anywhere;
  }
  .quantity {
    width: 22%;
  }
  td.number {
    white-space: nowrap;
  }
  .subtotal td {
    font-weight: 500;
  }
  .total {
    break-before: avoid;
  }
  .total td {
    border-top: 1.5pt solid var(--primary);
    border-bottom: 0;
    font-weight: 700;
  }
  .item td {
    color: var(--secondary);
  }
  .item td:first-child {
    padding-left: 10pt;
  }
  .breakdown {
    margin-bottom: 16pt;
  }
  .breakdown .text {
    width: 38%;
  }
</style>`;
