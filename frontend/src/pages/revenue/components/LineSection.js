import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AmountRow } from './AmountRow';
import { usePermission } from '../../../api/memberships';
import { Card, QueryView, RowGroup, SectionHeader, Text, TextLink } from '../../../components';
import { formatAmount } from '../../../utils/money';
import { NewItemSheet } from '../../accounting/components/NewItemSheet';
import { SuggestionsButton } from '../../accounting/components/SuggestionsButton';
import { useListItemsQuery } from '../../accounting/hooks';
import { sumRows } from '../dayForm';

function MissingTypesCard({ list }) {
  const { t } = useTranslation();
  const canManage = usePermission(list.permission);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Card>
      <Text tone="neutral">
        {canManage ? t(`${list.textKey}.emptyMessage`) : t('revenue.askAdminForTypes')}
      </Text>
      {canManage && <SuggestionsButton list={list} />}
      {canManage && (
        <TextLink
          icon="plus"
          label={t(`${list.textKey}.new`)}
          onPress={() => setIsCreating(true)}
        />
      )}
      {isCreating && <NewItemSheet list={list} onDismiss={() => setIsCreating(false)} />}
    </Card>
  );
}

/** The amounts of one kind with their live total. Takings that are not sales start collapsed. */
export function LineSection({ title, list, rows }) {
  const amounts = useWatch({ name: 'amounts' });
  const typesQuery = useListItemsQuery(list);
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedRows = rows.filter(
    (row) =>
      !isExpanded &&
      row.kind === 'revenue' &&
      !row.is_sales &&
      !row.amount &&
      !amounts[row.type_id],
  );
  return (
    <>
      <SectionHeader
        title={title}
        trailing={
          <Text variant="section" isNumeric>
            {formatAmount(sumRows(rows, amounts))}
          </Text>
        }
      />
      {rows.length === 0 ? (
        <QueryView query={typesQuery}>{() => <MissingTypesCard list={list} />}</QueryView>
      ) : (
        <RowGroup>
          {rows
            .filter((row) => !collapsedRows.includes(row))
            .map((row) => (
              <AmountRow
                key={row.type_id}
                name={`amounts.${row.type_id}`}
                label={row.type_name}
                isSigned={row.kind === 'payment' && !row.is_cash}
              />
            ))}
        </RowGroup>
      )}
      {collapsedRows.length > 0 && (
        <TextLink
          icon="plus"
          label={collapsedRows.map((row) => row.type_name).join(', ')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
