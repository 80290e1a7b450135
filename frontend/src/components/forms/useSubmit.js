import { t } from 'i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage, getFieldErrorMessage } from '../../api/errorMessages';

/** Returns `[source, message]` pairs. A source is an API field name or a reason code. */
function listErrorMessages(error) {
  if (error.code !== 'validation_failed') return [[error.code, getErrorMessage(error)]];
  return Object.entries(error.details).map(([name, detail]) => [
    name,
    getFieldErrorMessage(detail),
  ]);
}

/**
 * Returns the submit handler of a react-hook-form `form`. An error of `onSubmit` is shown under
 * the field of the same name, or under the one that `errorFields` maps its API field name or
 * reason code to. `FormError` shows any other.
 *
 * An edit form keeps the `version` that it read among its values. After a conflict it adopts the
 * current one, so that the user can save over the other change deliberately.
 */
export function useSubmit(form, onSubmit, errorFields = {}) {
  function showError(error) {
    if (error.code === 'version_conflict' && error.details.version && form.getValues('version')) {
      form.setValue('version', error.details.version);
      form.setError('root', { type: 'rejected', message: t('forms.versionConflict') });
      return;
    }
    for (const [source, message] of listErrorMessages(error)) {
      const name = errorFields[source] ?? source;
      const hasField = Boolean(name) && form.getValues(name) !== undefined;
      form.setError(hasField ? name : 'root', {
        type: error.isTransient ? 'transient' : 'rejected',
        message,
      });
    }
  }

  const handleSubmit = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      showError(error);
    }
  });
  return function submitForm() {
    form.clearErrors();
    return handleSubmit();
  };
}
