import { NEXT_FIELD_PROPS, TextField } from '../../../components';

const WRAPPING_PROPS = { ...NEXT_FIELD_PROPS, multiline: true, contentStyle: null };

/** A field for an IBAN, reference or other code. `isWrapping` keeps a long one fully visible. */
export function CodeField({ isWrapping, ...props }) {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...(isWrapping && WRAPPING_PROPS)}
      {...props}
    />
  );
}
