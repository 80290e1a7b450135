import * as DocumentPicker from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { pickers } from '../../src/adapters/pickers';
import { registerAdapters } from '../../src/adapters/registry';
import { initI18n } from '../../src/i18n/setup';
import { pickFiles } from '../../src/pages/documents/filePicking';
import * as translations from '../../src/pages/documents/locales';
import { createLocalFile } from '../support/files';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CANCELLED = { canceled: true, assets: null };
const JPEG = createLocalFile({ data: Buffer.from('jpeg') });
const resize = jest.fn();

function mockCameraPhoto(size) {
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.heic', ...size }] });
}

beforeAll(() => initI18n([translations]));

beforeEach(() => {
  const image = { saveAsync: async () => ({ uri: JPEG.uri }), release() {} };
  resize.mockClear();
  registerAdapters({ pickers });
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => image,
    release() {},
  });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  DocumentPicker.getDocumentAsync.mockResolvedValue(CANCELLED);
});

it.each(['camera', 'photos', 'files'])('returns no file if %s is cancelled', async (source) => {
  expect(await pickFiles(source)).toEqual([]);
});

it('returns a photo as a named JPEG file', async () => {
  mockCameraPhoto({ width: 800, height: 600 });

  expect(await pickFiles('camera')).toEqual([
    { uri: JPEG.uri, name: expect.stringMatching(/^Photo .+\.jpg$/), type: 'image/jpeg', size: 4 },
  ]);
});

it.each([
  [{ width: 4032, height: 3024 }, [{ width: 3000 }]],
  [{ width: 3024, height: 4032 }, [{ height: 3000 }]],
  [{ width: 800, height: 600 }, []],
])('limits the longer edge of %j', async (size, expectedSizes) => {
  mockCameraPhoto(size);

  await pickFiles('camera');

  expect(resize.mock.calls.flat()).toEqual(expectedSizes);
});

it('falls back to the file picker if camera access is denied', async () => {
  const file = { uri: 'file:///a.pdf', name: 'Lease.pdf', size: 10 };
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  DocumentPicker.getDocumentAsync.mockResolvedValue({
    assets: [{ ...file, mimeType: 'application/pdf' }],
  });

  expect(await pickFiles('camera')).toEqual([{ ...file, type: 'application/pdf' }]);
});

it('requires storage access for the camera only on Android 9 and older', async () => {
  const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  const hasAccess = await pickers.requestCameraAccess();

  versionSpy.mockRestore();
  expect(hasAccess).toBe(Platform.OS === 'ios');
});

it('returns a pending photo as a JPEG file', async () => {
  const assets = [{ uri: 'file:///a.heic', width: 800, height: 600 }];
  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets });

  expect(await pickers.getPendingPhoto()).toEqual({ uri: JPEG.uri, type: 'image/jpeg', size: 4 });
});

it.each([null, CANCELLED, { code: 'E_PICKER' }])('has no pending photo for %j', async (result) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await pickers.getPendingPhoto()).toBeNull();
});

it('offers CSV and XLSX files as spreadsheets', async () => {
  await pickers.pickSpreadsheet();

  expect(DocumentPicker.getDocumentAsync).toHaveBeenLastCalledWith({
    type: expect.arrayContaining(['text/csv', expect.stringContaining('spreadsheetml')]),
    multiple: false,
  });
});
