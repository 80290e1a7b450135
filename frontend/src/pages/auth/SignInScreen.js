import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterPills, HeaderBackground, Logo, Text, TextLink } from '../../components';
import { LANGUAGE_OPTIONS, setLanguage } from '../../i18n/language';
import { CONTENT_COLUMN, createStyles, SCREEN_PADDING, useIsSmallScreen } from '../../theme';
import { SignInForm } from './components/SignInForm';

const LANGUAGE_CODE_OPTIONS = LANGUAGE_OPTIONS.map(({ value }) => ({
  value,
  label: value.toUpperCase(),
}));
// Keeps the sign-in button above the keyboard while the password is typed.
const KEYBOARD_OFFSET = 140;

export function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSmallScreen = useIsSmallScreen();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, { paddingBottom: insets.bottom + 20 }]}
    >
      <HeaderBackground hasOverlap>
        <View style={[styles.brand, isSmallScreen && styles.smallBrand]}>
          <View style={[styles.wordmark, isSmallScreen && styles.smallWordmark]}>
            <Logo size={isSmallScreen ? 44 : 60} />
            <Text variant="display" tone="onBrand">
              Rappo
            </Text>
          </View>
          <Text variant="input" tone="onBrand">
            {t('auth.tagline')}
          </Text>
        </View>
      </HeaderBackground>
      <View style={styles.content}>
        <SignInForm />
        <View style={styles.signUpLine}>
          <Text tone="neutral">{t('auth.newHere')}</Text>
          <TextLink label={t('auth.setUpCompany')} onPress={() => navigation.navigate('SignUp')} />
        </View>
        <TextLink
          icon="link-variant"
          label={t('auth.pasteLink')}
          onPress={() => navigation.navigate('PasteLink')}
        />
        <View style={styles.languages}>
          <FilterPills
            options={LANGUAGE_CODE_OPTIONS}
            value={i18n.language}
            onChange={setLanguage}
          />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  page: { flexGrow: 1, backgroundColor: palette.page },
  brand: { maxWidth: 280, gap: 4, paddingTop: 36, paddingBottom: 16, paddingHorizontal: 8 },
  // Keeps the links for new users in view.
  smallBrand: { gap: 8, paddingTop: 4, paddingBottom: 0 },
  wordmark: { gap: 16 },
  smallWordmark: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: 14, paddingHorizontal: SCREEN_PADDING },
  signUpLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 5,
  },
  languages: { alignSelf: 'center', marginTop: 'auto' },
}));
