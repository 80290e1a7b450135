import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderButton } from './HeaderButton';
import { GAP } from '../../theme';
import { Text } from '../display/Text';

/** The header of a stack screen. `actions` are `HeaderButton`s. */
export function DetailHeader({ title, subtitle, actions, isForm = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <HeaderButton
        icon={isForm ? 'close' : 'arrow-left'}
        label={isForm ? t('common.close') : t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <Text variant="heading" role="heading" tone="onBrand" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" tone="onBrand" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  titles: { flex: 1 },
});
