import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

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
    return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },

  async takePhoto() {
    return convertPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  async pickPhotos({ isMultiple }) {
    const options = { mediaTypes: 'images', allowsMultipleSelection: isMultiple };
    return convertPhotos(await ImagePicker.launchImageLibraryAsync(options));
  },

  pickDocuments: ({ isMultiple }) => openDocumentPicker(DOCUMENT_TYPES, isMultiple),

  pickSpreadsheet: () => openDocumentPicker(SPREADSHEET_TYPES, false),
};
