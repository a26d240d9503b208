import { html, type Html, type HtmlContent } from './html';

export interface TableColumn {
  heading: HtmlContent;
  /** `text` is left-aligned and wraps anywhere, `quantity` wraps at spaces, `number` never wraps. */
  kind: 'text' | 'quantity' | 'number';
}

export interface TableRow {
  /** One per column. */
  cells: HtmlContent[];
  /** An `item` is an indented part of the `subtotal` above it. */
  kind?: 'item' | 'subtotal' | 'total';
}

export function renderTable(columns: readonly TableColumn[], rows: readonly TableRow[]): Html {
  const headings = columns.map(({ heading, kind }) => html`<th class="${kind}">${heading}</th>`);
  const bodyRows = rows.map((row) => {
    const cells = columns.map(
      ({ kind }, index) => html`<td class="${kind}">${row.cells[index] ?? ''}</td>`,
    );
    return html`<tr class="${row.kind ?? ''}">
      ${cells}
    </tr>`;
  });
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}
