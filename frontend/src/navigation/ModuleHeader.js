import { StyleSheet, View } from 'react-native';

import { Text } from '../components';
import { EntitySwitcher } from '../pages/entities/components/EntitySwitcher';
import { NotificationBell } from '../pages/notifications/components/NotificationBell';

/** The header of a module screen: the entity switcher, `title` and `actions`. */
export function ModuleHeader({ title, actions = <NotificationBell /> }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <EntitySwitcher />
        <Text
          variant="title"
          role="heading"
          tone="onBrand"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
  // The switcher's touch target extends below the title.
  title: { pointerEvents: 'none' },
});
