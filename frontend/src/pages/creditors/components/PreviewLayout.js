import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GAP, MAX_CONTENT_WIDTH } from '../../../theme';
import { DocumentPreview } from '../../documents/components/DocumentPreview';
import { UploadRows } from '../../documents/components/UploadRows';

/** Puts the invoice's first page above `children` on a phone, and beside them on a tablet. */
export function PreviewLayout({ documentId, isUploaded = true, children }) {
  const isWide = useWindowDimensions().width >= MAX_CONTENT_WIDTH;
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={isWide && styles.column}>
        {isUploaded ? (
          <DocumentPreview documentId={documentId} />
        ) : (
          <UploadRows purpose="invoice" />
        )}
      </View>
      <View style={[styles.stack, isWide && styles.column]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
