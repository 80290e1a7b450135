import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

export * from '../../../dev/scripts/testDocuments';

/** Writes `data` to the in-memory file system of expo-file-system's mock, as a picker would. */
export function createLocalFile({ name, type, data }) {
  const file = new File(Paths.cache, randomUUID());
  file.write(new Uint8Array(data));
  return { uri: file.uri, name, type, size: data.length };
}

export function readLocalFile(uri) {
  return Buffer.from(new File(uri).bytesSync());
}

/** Returns adapters whose pickers all return `files`, each `{name, type, data: Buffer}`. */
export function createFileAdapters(files = []) {
  const createPicker = () => jest.fn(async () => files.map(createLocalFile));
  return {
    pickers: {
      requestCameraAccess: jest.fn(async () => true),
      takePhoto: createPicker(),
      getPendingPhoto: jest.fn(async () => null),
      pickPhotos: createPicker(),
      pickDocuments: createPicker(),
      pickSpreadsheet: createPicker(),
    },
    sharing: { shareFile: jest.fn(), shareText: jest.fn() },
  };
}
