import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, FormError, OnlineButton, TextField, useSubmit } from '../../../components';
import { confirmDiscard } from '../../../components/forms/confirmDiscard';
import { showSuccess } from '../../../stores/feedbackStore';

const ERROR_FIELDS = { path: 'name', new_path: 'name', folder_exists: 'name' };

/** Asks for the name of a folder or document, and passes it to `onSubmit`. */
export function NameSheet({ title, initialName = '', successMessage, onSubmit, onDismiss }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: initialName } });
  const { isDirty, isSubmitting } = form.formState;

  async function saveName({ name }) {
    await onSubmit(name.trim());
    showSuccess(successMessage);
    onDismiss();
  }
  const submitForm = useSubmit(form, saveName, ERROR_FIELDS);

  function validateName(name) {
    if (!name.trim()) return t('fieldErrors.required');
    return !name.includes('/') || t('documents.nameWithSlash');
  }

  async function handleDismiss() {
    if (!isDirty || (await confirmDiscard())) onDismiss();
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={handleDismiss}
      footer={
        <OnlineButton label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <FormProvider {...form}>
        <TextField
          name="name"
          label={t('common.name')}
          validate={validateName}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <FormError onRetry={submitForm} />
      </FormProvider>
    </BottomSheet>
  );
}
