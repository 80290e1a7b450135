import { useTranslation } from 'react-i18next';

import { useMonthChecklistQuery } from './hooks';
import { getPreviousMonth, OPEN_ITEM_KINDS, openItemList } from './openItems';
import { useMembership } from '../../api/memberships';
import {
  Card,
  MonthSwitcher,
  Notice,
  OnlineButton,
  ProgressBar,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { useCloseMonthAction } from '../accounting/useCloseMonthAction';
import { MonthExports } from '../exports/components/MonthExports';

function ChecklistRow({ item: { kind, count }, month }) {
  const { t } = useTranslation();
  const entityId = useMembership().entity_id;
  const { icon, tone } = OPEN_ITEM_KINDS[kind];
  if (count === 0)
    return <Row icon="check" tone="success" title={t(`clients.completedItems.${kind}`)} />;
  return (
    <Row
      icon={icon}
      tone={tone}
      title={t(`clients.items.${kind}`, { count })}
      onPress={() => openItemList(entityId, kind, month)}
    />
  );
}

function MonthStatus({ checklist: { items, close, can_close: canClose }, month }) {
  const { t } = useTranslation();
  const missingReceipts = items.find((item) => item.kind === 'receipts_missing');
  const closeAction = useCloseMonthAction(month, missingReceipts.count);
  const doneCount = items.filter((item) => item.count === 0).length;
  return (
    <>
      <ProgressBar fraction={doneCount / items.length} />
      <Text variant="caption" tone="neutral" align="center">
        {t('clients.checklistProgress', { doneCount, itemCount: items.length })}
      </Text>
      {close && (
        <Notice
          tone="success"
          icon="lock-outline"
          message={t('clients.closedBy', { name: close.closed_by.name, time: close.closed_at })}
        />
      )}
      {canClose && (
        <OnlineButton
          variant={doneCount === items.length ? 'primary' : 'tonal'}
          icon="lock-outline"
          label={t('cash.month.close')}
          isLoading={closeAction.isRunning}
          onPress={closeAction.run}
        />
      )}
    </>
  );
}

export function MonthEndScreen({ navigation, route }) {
  const { t } = useTranslation();
  const month = route.params?.month ?? getPreviousMonth();
  const checklistQuery = useMonthChecklistQuery(month);
  return (
    <Screen
      hasOverlap
      header={<ModuleHeader title={t('menu.MonthEnd')} />}
      onRefresh={checklistQuery.refetch}
    >
      <Card>
        <MonthSwitcher
          month={month}
          onChange={(newMonth) => navigation.setParams({ month: newMonth })}
        />
        {checklistQuery.data && <MonthStatus checklist={checklistQuery.data} month={month} />}
      </Card>
      <SectionHeader title={t('clients.checklist')} />
      <QueryView query={checklistQuery}>
        {({ items }) => (
          <RowGroup>
            {items.map((item) => (
              <ChecklistRow key={item.kind} item={item} month={month} />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <MonthExports month={month} />
    </Screen>
  );
}
