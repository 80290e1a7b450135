import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

/** A `FormSheet` that asks for the comment that a decision needs, and passes it to `onSubmit`. */
export function CommentSheet({ isRequired = true, onSubmit, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { comment: '' } });
  return (
    <FormSheet form={form} onSubmit={({ comment }) => onSubmit(comment)} {...sheetProps}>
      <TextField
        name="comment"
        label={t('common.comment')}
        multiline
        autoFocus
        isRequired={isRequired}
      />
    </FormSheet>
  );
}
