import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UploadProgressRow } from './UploadProgressRow';
import { getErrorMessage } from '../../../api/errorMessages';
import { IconButton, Row, RowGroup, Text, TextLink } from '../../../components';
import { discardGroup, retryGroup } from '../../../offline/queue';
import { useIsOnline } from '../../../stores/connectionStore';
import { askConfirmation } from '../../../stores/feedbackStore';
import { useIsUploading, useQueuedUploads, useUploadProgress } from '../uploadQueue';

const PERMANENT_ERROR_CODES = ['file_too_large', 'unsupported_file_type', 'file_missing'];

function UploadRow({ item: { id, groupId, error, payload } }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isUploading = useIsUploading();
  const progress = useUploadProgress(id);
  const fileName = payload.file.name;
  const canSucceed = !PERMANENT_ERROR_CODES.includes(error?.code);

  async function discardUpload() {
    const confirmation = {
      title: t('documents.discardUploadTitle'),
      message: t('documents.discardUploadMessage', { name: fileName }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    };
    if (!canSucceed || (await askConfirmation(confirmation))) await discardGroup(groupId);
  }

  if (progress !== undefined) return <UploadProgressRow fileName={fileName} progress={progress} />;
  return (
    <Row
      icon={error ? 'alert-circle-outline' : 'cloud-clock-outline'}
      tone={error ? 'error' : 'warning'}
      title={fileName}
      subtitle={!error && t('documents.waiting')}
      trailing={
        <IconButton
          icon="close"
          label={t('documents.remove', { name: fileName })}
          onPress={discardUpload}
        />
      }
    >
      {error && (
        <Text variant="caption" tone="error">
          {getErrorMessage(error)}
        </Text>
      )}
      {canSucceed && isOnline && !isUploading && (
        <TextLink
          label={t('common.retry')}
          style={styles.retryLink}
          onPress={() => retryGroup(groupId)}
        />
      )}
    </Row>
  );
}

/** A card of the running, waiting and rejected uploads for `purpose`, if there are any. */
export function UploadRows({ purpose }) {
  const items = useQueuedUploads(purpose);
  if (items.length === 0) return null;
  return (
    <RowGroup>
      {items.map((item) => (
        <UploadRow key={item.id} item={item} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ retryLink: { alignSelf: 'flex-start' } });
