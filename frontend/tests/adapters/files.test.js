import { File, Paths } from 'expo-file-system';

import { files } from '../../src/adapters/files';
import { buildPdf, buildPdfFile, createLocalFile, readLocalFile } from '../support/files';

function persistExampleFile() {
  return files.persistFile(createLocalFile(buildPdfFile('Lease.pdf')));
}

async function readFormPart(file) {
  return readLocalFile((await files.createFormPart(file)).uri);
}

afterEach(() => files.clearCachedFiles());

it('keeps a persisted file when the picked one is purged', async () => {
  const pickedFile = createLocalFile(buildPdfFile('Lease.pdf'));
  const file = await files.persistFile(pickedFile);

  new File(pickedFile.uri).delete();

  expect(await readFormPart(file)).toEqual(buildPdf());
});

it('finds a persisted file whose uri is outdated', async () => {
  const file = { ...(await persistExampleFile()), uri: 'file:///previous-container/file' };

  expect(await readFormPart(file)).toEqual(buildPdf());
});

it('deletes a picker’s copy when the cached files are cleared', async () => {
  const photo = new File(Paths.cache, 'ImagePicker', 'certificate.jpg');
  photo.parentDirectory.create({ intermediates: true });
  photo.write('photo');

  await files.clearCachedFiles();

  expect(photo.exists).toBe(false);
});

it('keeps a persisted file when the cached files are cleared', async () => {
  const file = await persistExampleFile();

  await files.clearCachedFiles();

  expect(await readFormPart(file)).toEqual(buildPdf());
});

it('has no form part for a deleted file', async () => {
  const file = await persistExampleFile();

  await files.deleteFile(file);

  expect(await files.createFormPart(file)).toBeNull();
});

it('fetches a download once', async () => {
  const fetchData = jest.fn(async () => Uint8Array.of(1, 2).buffer);

  await files.loadDownload('documents/1/file', fetchData);
  const uri = await files.loadDownload('documents/1/file', fetchData);

  expect([...readLocalFile(uri)]).toEqual([1, 2]);
  expect(fetchData).toHaveBeenCalledTimes(1);
});
