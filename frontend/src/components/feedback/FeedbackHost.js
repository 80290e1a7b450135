import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal, Snackbar } from 'react-native-paper';

import { useHasOfflineBanner } from './OfflineBanner';
import { useFeedbackStore } from '../../stores/feedbackStore';
import { CONTENT_COLUMN, RADII } from '../../theme';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';

const SNACKBAR_DURATION_MS = 3000;

function hideSnackbar() {
  useFeedbackStore.setState({ snackbarMessage: null });
}

function OptionDialog({ title, message, options, dismissLabel, close }) {
  const { t } = useTranslation();
  return (
    <Dialog visible testID="dialog" onDismiss={() => close()} style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.dialogContent}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {message ? (
          <Text tone="neutral" style={styles.message}>
            {message}
          </Text>
        ) : null}
        {options.map(({ value, ...buttonProps }) => (
          <Button key={buttonProps.label} {...buttonProps} onPress={() => close(value)} />
        ))}
        <Button variant="neutral" label={dismissLabel ?? t('common.cancel')} onPress={close} />
      </ScrollView>
    </Dialog>
  );
}

/** Each portal is mounted on demand, which places it above any open bottom sheet. */
export function FeedbackHost() {
  const { dialog, snackbarMessage } = useFeedbackStore();
  const hasOfflineBanner = useHasOfflineBanner();
  return (
    <>
      {dialog && (
        <Portal>
          <OptionDialog {...dialog} />
        </Portal>
      )}
      {snackbarMessage && (
        <Portal>
          <Snackbar
            key={snackbarMessage}
            visible
            duration={SNACKBAR_DURATION_MS}
            onDismiss={hideSnackbar}
            style={styles.snackbar}
            wrapperStyle={[styles.snackbarWrapper, hasOfflineBanner && styles.aboveBanner]}
          >
            {snackbarMessage}
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 400,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: RADII.header,
  },
  dialogContent: { gap: 8, paddingHorizontal: 20, paddingBottom: 20 },
  message: { marginBottom: 8 },
  snackbar: { marginHorizontal: 16, borderRadius: RADII.button },
  // Clears the bottom bar with its floating button, and the footer of a form.
  snackbarWrapper: { ...CONTENT_COLUMN, bottom: 132, pointerEvents: 'none' },
  aboveBanner: { bottom: 214 },
});
