import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership, usePermission } from '../../api/memberships';
import {
  DetailHeader,
  EmptyState,
  HeaderButton,
  ListScreen,
  OnlineButton,
  Row,
} from '../../components';
import { ReorderSheet } from './components/ReorderSheet';
import { SuggestionsButton } from './components/SuggestionsButton';
import { selectActiveItems, useListItemsQuery } from './hooks';
import { openRoute } from '../../navigation/navigationRef';
import { joinParts } from '../../utils/text';

/** @param {{list: import('./hooks').ItemList}} props */
export function ItemListScreen({ list }) {
  const { t } = useTranslation();
  const { entity } = useMembership();
  const canManage = usePermission(list.permission);
  const itemsQuery = useListItemsQuery(list);
  const [isReordering, setIsReordering] = useState(false);
  const activeItems = selectActiveItems(itemsQuery.data ?? []);
  const openForm = (item) => openRoute(list.formRoute, { item });
  const addButtonProps = { icon: 'plus', label: t(`${list.textKey}.new`), onPress: openForm };

  function renderItem(item) {
    const account = item.account_number
      ? t('accounting.account', { number: item.account_number })
      : t('accounting.noAccount');
    return (
      <Row
        icon={list.getItemIcon?.(item) ?? list.icon}
        tone={item.is_archived ? 'neutral' : 'primary'}
        title={item.name}
        subtitle={joinParts(account, list.describeItem?.(item))}
        onPress={() => openForm(item)}
      />
    );
  }

  function buildSections(items) {
    return [
      { key: 'active', items: activeItems, renderItem },
      {
        key: 'archived',
        header: { title: t('accounting.archived') },
        items: items.filter((item) => item.is_archived),
        renderItem,
      },
    ];
  }

  const reorderButton = canManage && activeItems.length > 1 && (
    <HeaderButton
      icon="swap-vertical"
      label={t('accounting.reorder')}
      onPress={() => setIsReordering(true)}
    />
  );

  return (
    <>
      <ListScreen
        header={
          <DetailHeader
            title={t(`${list.textKey}.title`)}
            subtitle={entity.name}
            actions={reorderButton}
          />
        }
        query={itemsQuery}
        buildSections={buildSections}
        floatingAction={
          canManage && itemsQuery.data?.length > 0 && <OnlineButton {...addButtonProps} />
        }
        emptyState={
          <EmptyState
            icon={list.icon}
            title={t(`${list.textKey}.emptyTitle`)}
            message={t(`${list.textKey}.emptyMessage`)}
          >
            {canManage && <SuggestionsButton list={list} />}
            {canManage && <OnlineButton variant="tonal" {...addButtonProps} />}
          </EmptyState>
        }
      />
      {isReordering && (
        <ReorderSheet list={list} items={activeItems} onDismiss={() => setIsReordering(false)} />
      )}
    </>
  );
}
