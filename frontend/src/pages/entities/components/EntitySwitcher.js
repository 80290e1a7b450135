import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntitySheet } from './EntitySheet';
import { useMembership } from '../../../api/memberships';
import { Avatar, Icon, Text, Touchable } from '../../../components';
import { createStyles, MIN_TARGET_SIZE, RADII } from '../../../theme';

/** Names the active entity in a header, as a line of text or as a chip. */
export function EntitySwitcher({ isChip = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entity } = useMembership();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('entities.switch')}: ${entity.name}`}
        style={[styles.button, isChip ? styles.chip : styles.line]}
        onPress={() => setIsOpen(true)}
      >
        {isChip && <Avatar name={entity.name} size={32} isOnHeader />}
        <Text
          variant={isChip ? 'strong' : 'label'}
          tone="onBrand"
          numberOfLines={1}
          style={styles.name}
        >
          {entity.name}
        </Text>
        <Icon name="chevron-down" tone="onBrand" size={16} />
      </Touchable>
      {isOpen && <EntitySheet onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  button: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', minHeight: MIN_TARGET_SIZE },
  line: { gap: 2, marginVertical: -13 },
  chip: {
    gap: 8,
    paddingLeft: 6,
    paddingRight: 12,
    borderRadius: RADII.pill,
    backgroundColor: palette.headerChip,
  },
  name: { flexShrink: 1 },
}));
