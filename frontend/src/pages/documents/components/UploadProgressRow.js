import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '../../../components';
import { createStyles, RADII } from '../../../theme';

export function UploadProgressRow({ fileName, progress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <Row
      icon="cloud-upload-outline"
      title={fileName}
      subtitle={t('documents.uploading', { percent })}
    >
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  track: { borderRadius: RADII.pill, backgroundColor: palette.tones.primary.background },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: palette.tones.primary.foreground },
}));
