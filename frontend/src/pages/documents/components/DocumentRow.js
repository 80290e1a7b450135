import { StyleSheet, View } from 'react-native';

import { DocumentThumbnail } from './DocumentThumbnail';
import { Row } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { SCREEN_PADDING } from '../../../theme';
import { describeFile } from '../formatting';

/** A `Row` that opens the viewer. `trailing` is outside of its touch target, so it may be a button. */
export function DocumentRow({ document, trailing, ...rowProps }) {
  return (
    <View style={styles.container}>
      <Row
        leading={<DocumentThumbnail document={document} />}
        title={document.name}
        subtitle={describeFile(document)}
        trailing={trailing ? false : undefined}
        style={styles.row}
        onPress={() => openRoute('Document', { id: document.id })}
        {...rowProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: SCREEN_PADDING },
  row: { flex: 1, paddingRight: 0, paddingVertical: 14 },
});
