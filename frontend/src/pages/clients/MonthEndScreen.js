import { useTranslation } from 'react-i18next';

import { MonthStatus } from './components/MonthStatus';
import { useMonthChecklistQuery } from './hooks';
import { OPEN_ITEM_KINDS, openItemList } from './openItems';
import { useMembership } from '../../api/memberships';
import {
  Card,
  MonthSwitcher,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
} from '../../components';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { getPreviousMonth } from '../../utils/dates';
import { MonthExportRows } from '../exports/components/MonthExportRows';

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
      <SectionHeader title={t('settings.exports')} />
      <MonthExportRows month={month} />
    </Screen>
  );
}
