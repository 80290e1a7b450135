import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { printer } from '../../src/adapters/printer';
import { buildPdf, createLocalFile, readLocalFile } from '../support/files';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let printedFile;

beforeEach(async () => {
  printedFile = createLocalFile({ data: buildPdf() });
  Print.printToFileAsync.mockResolvedValue(printedFile);
  await printer.sharePdf('<p>March</p>', 'Cash book.pdf');
});

it('prints on A4', () => {
  expect(Print.printToFileAsync.mock.lastCall).toMatchObject([
    { html: '<p>March</p>', width: 595, height: 842 },
  ]);
});

it('shares the PDF under its name', () => {
  const [uri, { mimeType }] = Sharing.shareAsync.mock.lastCall;

  expect([new File(uri).name, mimeType]).toEqual(['Cash book.pdf', 'application/pdf']);
  expect(readLocalFile(uri)).toEqual(buildPdf());
});

it('deletes the printed file', () => {
  expect(new File(printedFile.uri).exists).toBe(false);
});
