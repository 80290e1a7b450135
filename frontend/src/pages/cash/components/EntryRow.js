import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, RowValue, Text } from '../../../components';
import { useIsSmallScreen } from '../../../theme';
import { formatAmount, formatSignedAmount } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { CATEGORY_LIST } from '../../accounting/categoryList';
import { useListItem } from '../../accounting/hooks';
import { describeEntryKind, getAmountTone, getEntryTitle, isReceiptMissing } from '../formatting';

const SOURCE_ICONS = {
  manual: 'receipt-text-outline',
  count: 'scale-balance',
  revenue: 'cash-register',
  creditor: 'file-document-outline',
};

function EntrySubtitle({ entry }) {
  const { t } = useTranslation();
  const numberText = t('cash.number', { number: entry.number });
  const markerIcons = [
    entry.document_id && 'paperclip',
    entry.comment_count > 0 && 'comment-outline',
    entry.reviewed_at && 'check-all',
  ];
  return (
    <>
      {isReceiptMissing(entry) ? (
        <>
          {`${numberText} · `}
          <Text variant="label" tone="warning">
            {t('cash.filters.missing_receipt')}
          </Text>
        </>
      ) : (
        joinParts(numberText, describeEntryKind(entry))
      )}{' '}
      {markerIcons.filter(Boolean).map((name) => (
        <Icon key={name} name={name} tone="neutral" size={14} />
      ))}
    </>
  );
}

export function EntryRow({ entry, onPress }) {
  const { t } = useTranslation();
  const category = useListItem(CATEGORY_LIST, entry.category_id);
  const icon = (category && CATEGORY_LIST.getItemIcon(category)) ?? SOURCE_ICONS[entry.source];
  const isSmallScreen = useIsSmallScreen();
  const isVoided = Boolean(entry.voided_at);
  const tone = isVoided ? 'neutral' : getAmountTone(entry.cash_amount);
  const voidedTitle = (
    <Text variant="strong" tone="neutral" style={styles.voidedTitle}>
      {getEntryTitle(entry)}
    </Text>
  );
  return (
    <Row
      icon={!isSmallScreen && icon}
      tone={tone}
      title={isVoided ? voidedTitle : getEntryTitle(entry)}
      subtitle={<EntrySubtitle entry={entry} />}
      trailing={
        <RowValue
          value={formatSignedAmount(entry.cash_amount)}
          tone={tone}
          caption={isVoided ? t('cash.voided') : entry.balance && formatAmount(entry.balance)}
        />
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  voidedTitle: { textDecorationLine: 'line-through' },
});
