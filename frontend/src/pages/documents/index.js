import { DocumentAccessScreen } from './DocumentAccessScreen';
import { DocumentScreen } from './DocumentScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { FolderScreen } from './FolderScreen';
import * as translations from './locales';
import { uploadQueueHandler } from './uploadQueue';

export const documentsFeature = {
  translations,
  moduleScreens: { Documents: DocumentsScreen },
  stackScreens: {
    Document: DocumentScreen,
    DocumentAccess: DocumentAccessScreen,
    Folder: FolderScreen,
  },
  linkRoutes: { document: 'Document' },
  queueHandlers: { upload: uploadQueueHandler },
};
