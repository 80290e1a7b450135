import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { confirmDiscard } from './confirmDiscard';
import { DeleteButton } from './DeleteButton';
import { FormError } from './FormError';
import { useSubmit } from './useSubmit';
import { useIsOnline } from '../../stores/connectionStore';
import { showSuccess } from '../../stores/feedbackStore';
import { Button } from '../controls/Button';
import { DetailHeader } from '../layout/DetailHeader';
import { Screen } from '../layout/Screen';

/**
 * The screen of a react-hook-form `form`, whose fields are `children`.
 *
 * `onSubmit(values)` saves. It throws to show an error (see `useSubmit` for `errorFields`), or
 * returns false to stay on the screen. After any other result, `onSaved(result)` runs, which by
 * default goes back. `footer` appears above the submit button.
 *
 * `deletion` holds the props of a `DeleteButton`. The screen closes once it has succeeded.
 */
export function FormScreen({
  form,
  title,
  subtitle,
  submitLabel,
  submitVariant,
  successMessage,
  errorFields,
  isSubmitDisabled = false,
  canSubmitOffline = false,
  shouldConfirmDiscard = true,
  deletion,
  onSubmit,
  onSaved,
  footer,
  ...screenProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [saved, setSaved] = useState(null);
  const [isDeleted, setIsDeleted] = useState(false);

  usePreventRemove(shouldConfirmDiscard && isDirty && !saved && !isDeleted, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // Leaving in an effect ensures that the discard confirmation is already switched off.
  const leaveScreen = useEffectEvent(() => (onSaved ? onSaved(saved.result) : navigation.goBack()));
  useEffect(() => {
    if (saved) leaveScreen();
  }, [saved]);
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  async function saveValues(values) {
    const result = await onSubmit(values);
    if (result === false) return;
    if (successMessage) showSuccess(successMessage);
    setSaved({ result });
  }
  const submitForm = useSubmit(form, saveValues, errorFields);

  async function deleteRecord() {
    await deletion.onDelete();
    setIsDeleted(true);
  }
  const deleteButton = deletion && <DeleteButton {...deletion} onDelete={deleteRecord} />;

  return (
    <FormProvider {...form}>
      <Screen
        header={<DetailHeader isForm title={title} subtitle={subtitle} actions={deleteButton} />}
        footer={
          <>
            <FormError onRetry={submitForm} />
            {footer}
            <Button
              variant={submitVariant}
              label={submitLabel ?? t('common.save')}
              isLoading={isSubmitting}
              disabled={isSubmitDisabled || !(isOnline || canSubmitOffline)}
              onPress={submitForm}
            />
          </>
        }
        {...screenProps}
      />
    </FormProvider>
  );
}
