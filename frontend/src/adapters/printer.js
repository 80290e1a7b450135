import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import { sharing } from './sharing';

// In points. `margins` applies on iOS only; Android reads them from the page's `@page` rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

export const printer = {
  async sharePdf(html, fileName) {
    const { uri } = await Print.printToFileAsync({ html, ...A4_PAGE });
    try {
      await sharing.shareFile({ uri, name: fileName, type: 'application/pdf' });
    } finally {
      new File(uri).delete();
    }
  },
};
