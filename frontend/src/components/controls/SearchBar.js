import { useTranslation } from 'react-i18next';
import { Searchbar } from 'react-native-paper';

import { createStyles, RADII, TEXT_VARIANTS, usePalette } from '../../theme';

export function SearchBar({ placeholder, value, autoFocus, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Searchbar
      accessibilityLabel={placeholder}
      searchAccessibilityLabel={t('common.search')}
      clearAccessibilityLabel={t('common.clearSearch')}
      placeholder={placeholder}
      placeholderTextColor={usePalette().textSecondary}
      autoCorrect={false}
      autoFocus={autoFocus}
      maxLength={100}
      value={value}
      onChangeText={onChange}
      style={styles.bar}
      inputStyle={styles.input}
    />
  );
}

const useStyles = createStyles((palette) => ({
  bar: { borderRadius: RADII.card, backgroundColor: palette.card },
  input: { minHeight: 52, paddingLeft: 0, fontSize: TEXT_VARIANTS.body.fontSize },
}));
