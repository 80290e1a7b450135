import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { confirmDiscard } from './confirmDiscard';
import { FormError } from './FormError';
import { useSubmit } from './useSubmit';
import { showSuccess } from '../../stores/feedbackStore';
import { GAP } from '../../theme';
import { Button } from '../controls/Button';
import { OnlineButton } from '../controls/OnlineButton';
import { Text } from '../display/Text';
import { BottomSheet } from '../feedback/BottomSheet';

/** The sheet counterpart of `FormScreen`. It calls `onDismiss` once `onSubmit` has succeeded. */
export function FormSheet({
  form,
  title,
  message,
  submitLabel,
  submitVariant,
  successMessage,
  errorFields,
  isSubmitDisabled = false,
  canSubmitOffline = false,
  onSubmit,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const SubmitButton = canSubmitOffline ? Button : OnlineButton;

  async function saveValues(values) {
    await onSubmit(values);
    if (successMessage) showSuccess(successMessage);
    onDismiss();
  }
  const submitForm = useSubmit(form, saveValues, errorFields);

  async function handleDismiss() {
    if (!isDirty || (await confirmDiscard())) onDismiss();
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={handleDismiss}
      footer={
        <SubmitButton
          label={submitLabel ?? t('common.save')}
          variant={submitVariant}
          isLoading={isSubmitting}
          disabled={isSubmitDisabled}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        {message ? <Text tone="neutral">{message}</Text> : null}
        <View style={styles.fields}>{children}</View>
        <FormError onRetry={submitForm} />
      </FormProvider>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the sheet's scroll view from clipping a field's focus ring.
  fields: { gap: GAP, paddingVertical: 2 },
});
