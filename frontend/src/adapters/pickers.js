import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/heif'];
// Android's file providers report a CSV file under any of the first four types.
const SPREADSHEET_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];
// About 250 dpi on A4, which keeps small print readable.
const MAX_PHOTO_EDGE_PIXELS = 3000;
const JPEG_QUALITY = 0.85;
const ANDROID_10_API_LEVEL = 29;

/** iOS may return a TIFF or RAW file, which the server rejects. */
async function convertToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize({ [width > height ? 'width' : 'height']: MAX_PHOTO_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { uri: jpeg.uri, type: 'image/jpeg', size: new File(jpeg.uri).size };
}

async function convertPhotos({ assets }) {
  const photos = [];
  // In sequence, because each decoded photo takes tens of megabytes.
  for (const asset of assets ?? []) photos.push(await convertToJpeg(asset));
  return photos;
}

async function openDocumentPicker(mimeTypes, isMultiple) {
  const { assets } = await DocumentPicker.getDocumentAsync({
    type: mimeTypes,
    multiple: isMultiple,
  });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    // Android cannot send a multipart file without a type.
    type: mimeType ?? 'application/octet-stream',
    size,
  }));
}

/** Each picker resolves with `LocalFile`s, or with none if cancelled. Photos have no `name`. */
export const pickers = {
  async requestCameraAccess() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return false;
    // Before Android 10, the module's camera also requires write access to the storage.
    const needsStorageAccess = Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
    if (!needsStorageAccess) return true;
    const isWriteOnly = true;
    return (await ImagePicker.requestMediaLibraryPermissionsAsync(isWriteOnly)).granted;
  },

  async takePhoto() {
    return convertPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  /** Resolves once with the photo whose camera outlived the app's Android activity, or with null. */
  async getPendingPhoto() {
    const asset = (await ImagePicker.getPendingResultAsync())?.assets?.[0];
    return asset ? convertToJpeg(asset) : null;
  },

  async pickPhotos({ isMultiple }) {
    const options = { mediaTypes: 'images', allowsMultipleSelection: isMultiple };
    return convertPhotos(await ImagePicker.launchImageLibraryAsync(options));
  },

  pickDocuments: ({ isMultiple }) => openDocumentPicker(DOCUMENT_TYPES, isMultiple),

  pickSpreadsheet: () => openDocumentPicker(SPREADSHEET_TYPES, false),
};
