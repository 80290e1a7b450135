import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { GAP, MIN_TARGET_SIZE, SCREEN_PADDING } from '../../theme';
import { Touchable } from '../controls/Touchable';

/**
 * A list row. It starts with an `icon` tile or any `leading` element, and ends with `trailing` or,
 * if it can be pressed, a chevron. `children` go below the subtitle. `isFlush` drops the padding, for
 * use inside a `Card`.
 */
export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  isFlush,
  children,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, isFlush && styles.flushRow, style]} {...props}>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="neutral">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
      {trailing ?? (props.onPress && <Icon name="chevron-right" tone="neutral" />)}
    </Container>
  );
}

/** A right-aligned figure for the `trailing` of a row. */
export function RowValue({ value, caption, tone }) {
  return (
    <View>
      <Text variant="strong" align="right" tone={tone} isNumeric>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" align="right" tone="neutral" isNumeric>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

export function RowDivider() {
  return <Divider bold style={styles.divider} />;
}

/** A card of rows, for short lists. `ListScreen` draws long ones in the same way. */
export function RowGroup({ children }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 52,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: GAP,
  },
  flushRow: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 0, paddingVertical: 0 },
  content: { flex: 1 },
  details: { marginTop: 6, gap: 6 },
  divider: { marginHorizontal: SCREEN_PADDING },
  group: { gap: 0, padding: 0 },
});
