import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '../../src/adapters/sharing';
import { buildPdfFile, createLocalFile, readLocalFile } from '../support/files';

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

it('shares a text as the message of the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await sharing.shareText('https://rappo.example.com/links/document?id=1');

  expect(share).toHaveBeenCalledWith({ message: 'https://rappo.example.com/links/document?id=1' });
});
