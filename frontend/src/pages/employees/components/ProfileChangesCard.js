import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePermission } from '../../../api/memberships';
import { ActionButton, Card, Row, Text } from '../../../components';
import { createStyles, GAP, RADII } from '../../../theme';
import { formatRecentTimestamp } from '../../../utils/recentTimestamps';
import { joinParts } from '../../../utils/text';
import { formatProfileValue } from '../../profile/profileValues';
import { useAcknowledgeProfileChanges } from '../hooks';

function ProfileChange({ change }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatValue = (value) =>
    formatProfileValue(change.field, value)?.replaceAll('\n', ', ') ?? t('profile.notProvided');
  return (
    <View accessible style={styles.change}>
      <Text variant="label" tone="neutral">
        {joinParts(t(`profile.fields.${change.field}`), formatRecentTimestamp(change.changed_at))}
      </Text>
      <Text variant="strong" selectable>
        {formatValue(change.new_value)}
      </Text>
      <Text variant="caption" tone="neutral">
        {t('profileChanges.previousValue', { value: formatValue(change.old_value) })}
      </Text>
    </View>
  );
}

export function ProfileChangesCard({ changes }) {
  const { t } = useTranslation();
  const canAcknowledge = usePermission('manage_entity');
  const acknowledgeChanges = useAcknowledgeProfileChanges();
  return (
    <Card>
      <Row
        isFlush
        icon="flag-outline"
        tone="warning"
        title={t('profileChanges.title')}
        subtitle={t('profileChanges.hint')}
      />
      {changes.map((change) => (
        <ProfileChange key={change.id} change={change} />
      ))}
      {canAcknowledge && (
        <ActionButton
          icon="check"
          label={t('profileChanges.acknowledge')}
          successMessage={t('profileChanges.acknowledged')}
          onPress={() => acknowledgeChanges(changes)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  change: { gap: 2, padding: GAP, borderRadius: RADII.input, backgroundColor: palette.inset },
}));
