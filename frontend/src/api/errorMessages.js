import { t } from 'i18next';

/** Returns the sentence for an `ApiError`, or for its stored `{code, details}`. */
export function getErrorMessage({ code, details }) {
  if (code === 'validation_failed') return getFieldErrorMessage(Object.values(details)[0]);
  return t([`errors.${code}`, 'errors.internal_error'], { replace: details });
}

export function getFieldErrorMessage(fieldError) {
  return t([`fieldErrors.${fieldError.code}`, 'fieldErrors.invalid'], { replace: fieldError });
}
