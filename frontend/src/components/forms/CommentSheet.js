import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { confirmDiscard } from './confirmDiscard';
import { FormError } from './FormError';
import { TextField } from './TextField';
import { useSubmit } from './useSubmit';
import { showSuccess } from '../../stores/feedbackStore';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { BottomSheet } from '../feedback/BottomSheet';

/** Asks for the comment that a decision needs, and passes it to `onSubmit`. */
export function CommentSheet({
  title,
  message,
  submitLabel,
  submitVariant,
  successMessage,
  isRequired = true,
  onSubmit,
  onDismiss,
}) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { comment: '' } });
  const { isDirty, isSubmitting } = form.formState;
  const submitForm = useSubmit(form, async ({ comment }) => {
    await onSubmit(comment);
    showSuccess(successMessage);
    onDismiss();
  });

  async function handleDismiss() {
    if (!isDirty || (await confirmDiscard())) onDismiss();
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={handleDismiss}
      footer={
        <Button
          label={submitLabel}
          variant={submitVariant}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormProvider {...form}>
        {message ? <Text tone="neutral">{message}</Text> : null}
        <TextField
          name="comment"
          label={t('common.comment')}
          multiline
          autoFocus
          isRequired={isRequired}
        />
        <FormError onRetry={submitForm} />
      </FormProvider>
    </BottomSheet>
  );
}
