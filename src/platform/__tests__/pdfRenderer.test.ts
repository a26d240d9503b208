import { printToFileAsync } from 'expo-print';

import { pdfRenderer } from '../pdfRenderer';
import { addFile, listUris } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const URI = 'file:///cache/Print/a.pdf';

beforeEach(() => {
  addFile(URI, [1, 2]);
  printToFileAsync.mockResolvedValue({ uri: URI });
});

it.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
])('renders %s at %i × %i points', async (paperSize, width, height) => {
  await pdfRenderer.renderPdf('<p>Wax</p>', paperSize);

  expect(printToFileAsync.mock.lastCall).toMatchObject([{ html: '<p>Wax</p>', width, height }]);
});

it('sets 15 mm margins', async () => {
  await pdfRenderer.renderPdf('', 'A4');

  const margin = expect.closeTo((15 / 25.4) * 72, 1);
  const [{ margins }] = printToFileAsync.mock.lastCall;
  expect(margins).toEqual({ top: margin, right: margin, bottom: margin, left: margin });
});

it('returns the bytes and leaves no file', async () => {
  expect(await pdfRenderer.renderPdf('', 'A4')).toEqual(Uint8Array.of(1, 2));
  expect(listUris()).toEqual([]);
});
