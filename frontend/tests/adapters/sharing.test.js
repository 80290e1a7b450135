import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { printer } from '../../src/adapters/printer';
import { sharing } from '../../src/adapters/sharing';
import { buildPdf, buildPdfFile, createLocalFile, readLocalFile } from '../support/files';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  const [uri, { mimeType }] = Sharing.shareAsync.mock.lastCall;
  return { name: new File(uri).name, type: mimeType, data: readLocalFile(uri) };
}

it.each([
  ['März Zürich #1 100%.pdf', 'März Zürich #1 100%.pdf'],
  ['Invoice 2027/1001 [copy].pdf', 'Invoice 2027_1001 _copy_.pdf'],
  [`${'ä'.repeat(190)}.pdf`, `${'ä'.repeat(120)}.pdf`],
])('shares a file under a valid name (%#)', async (name, expectedName) => {
  await sharing.shareFile(createLocalFile(buildPdfFile(name)));

  expect(getSharedFile()).toEqual(buildPdfFile(expectedName));
});

it('prints on A4 and shares the PDF under its name', async () => {
  Print.printToFileAsync.mockResolvedValue(createLocalFile({ data: buildPdf() }));

  await printer.sharePdf('<p>March</p>', 'Cash book.pdf');

  expect(Print.printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>March</p>', width: 595, height: 842 }),
  );
  expect(getSharedFile()).toEqual(buildPdfFile('Cash book.pdf'));
});
