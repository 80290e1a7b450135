import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { getErrorMessage } from '../../../api/errorMessages';
import { hasQueryData, Icon, Text, Touchable } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { createStyles, MAX_CONTENT_WIDTH, RADII } from '../../../theme';
import { useDocumentQuery, usePagesQuery } from '../hooks';
import { describePreviewStatus } from '../previewStates';

const PHONE_HEIGHT = 190;
const TABLET_HEIGHT = 470;

function Placeholder({ icon, title }) {
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      <Icon name={icon} tone="neutral" size={28} />
      <Text variant="label" tone="neutral" align="center">
        {title}
      </Text>
    </View>
  );
}

function Spinner() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('states.loading')} />;
}

function QueryPlaceholder({ query }) {
  const { t } = useTranslation();
  if (query.isPaused)
    return <Placeholder icon="cloud-off-outline" title={t('states.offlineTitle')} />;
  if (!query.error) return <Spinner />;
  return <Placeholder icon="alert-circle-outline" title={getErrorMessage(query.error)} />;
}

function FirstPage({ documentId }) {
  const styles = useStyles();
  const query = usePagesQuery(documentId, 1);
  if (!hasQueryData(query)) return <QueryPlaceholder query={query} />;
  return (
    <>
      <Image source={{ uri: query.data[0] }} resizeMode="contain" style={styles.image} />
      <View style={styles.zoomBadge}>
        <Icon name="magnify-plus-outline" tone="onBrand" size={18} />
      </View>
    </>
  );
}

function PreviewContent({ documentId }) {
  const query = useDocumentQuery(documentId);
  if (!hasQueryData(query)) return <QueryPlaceholder query={query} />;
  const status = query.data.preview_status;
  if (status === 'pending') return <Spinner />;
  if (status === 'ready') return <FirstPage documentId={documentId} />;
  return <Placeholder {...describePreviewStatus(status)} />;
}

/** The first page of a document. Pressing it opens the viewer. */
export function DocumentPreview({ documentId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useWindowDimensions().width >= MAX_CONTENT_WIDTH ? TABLET_HEIGHT : PHONE_HEIGHT;
  return (
    <Touchable
      aria-label={t('documents.open')}
      style={[styles.frame, { height }]}
      onPress={() => openRoute('Document', { id: documentId })}
    >
      <PreviewContent documentId={documentId} />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    padding: 8,
    borderRadius: RADII.card,
    backgroundColor: palette.hairline,
  },
  image: { flex: 1 },
  placeholder: { alignItems: 'center', gap: 4 },
  zoomBadge: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: palette.backdrop,
  },
}));
