import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { prepareDownloadFile } from './files';
import { splitFileName } from '../utils/fileNames';

const MAX_STEM_BYTES = 240;
// Invalid in a file name on a common file system, or in the java.net.URI that Android parses.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|[\]{}^`]/g;

function buildSafeFileName(fileName) {
  const { stem, extension } = splitFileName(fileName);
  const characters = [...stem.replace(UNSAFE_CHARACTERS, '_')];
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > MAX_STEM_BYTES) characters.pop();
  return characters.join('') + extension;
}

export const sharing = {
  /** Opens the share sheet with a copy of the file at `uri`, because recipients see its name. */
  async shareFile({ uri, name, type }) {
    const copy = prepareDownloadFile(`shared/${buildSafeFileName(name)}`);
    await new File(uri).copy(copy, { overwrite: true });
    await Sharing.shareAsync(copy.uri, { mimeType: type, dialogTitle: name });
  },

  async shareText(message) {
    await Share.share({ message });
  },
};
