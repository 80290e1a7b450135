import { ImportPreviewScreen } from './ImportPreviewScreen';
import { ImportsScreen } from './ImportsScreen';
import * as translations from './locales';

export const importsFeature = {
  translations,
  stackScreens: { ImportPreview: ImportPreviewScreen, Imports: ImportsScreen },
};
