import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewItemSheet } from './NewItemSheet';
import { SuggestionsButton } from './SuggestionsButton';
import { usePermission } from '../../../api/memberships';
import {
  FieldButton,
  OnlineButton,
  OptionSheet,
  QueryView,
  Text,
  useField,
} from '../../../components';
import { CATEGORY_LIST } from '../categoryList';
import { selectActiveItems, useListItemsQuery } from '../hooks';

/** Chooses a category id or null, and creates missing categories without leaving the form. */
export function CategoryField({ warning }) {
  const { t } = useTranslation();
  const { value, onChange, errorMessage } = useField({ name: 'category_id' });
  const canManage = usePermission(CATEGORY_LIST.permission);
  const categoriesQuery = useListItemsQuery(CATEGORY_LIST);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const categories = categoriesQuery.data ?? [];
  const findCategory = (id) => categories.find((category) => category.id === id);
  const options = selectActiveItems(categories).map((category) => ({
    value: category.id,
    label: category.name,
    icon: CATEGORY_LIST.getItemIcon(category) ?? CATEGORY_LIST.icon,
  }));

  function selectCategory(category) {
    onChange(category.id);
    closeSheet();
  }

  return (
    <>
      <FieldButton
        label={t('categories.field')}
        text={findCategory(value)?.name}
        icon="chevron-down"
        errorMessage={errorMessage}
        warning={warning}
        onPress={() => setSheet('options')}
        onClear={value ? () => onChange(null) : undefined}
      />
      {sheet === 'options' && (
        <OptionSheet
          title={t('categories.field')}
          options={options}
          selectedValues={[value]}
          onSelect={(id) => selectCategory(findCategory(id))}
          onDismiss={closeSheet}
          footer={
            canManage && (
              <OnlineButton
                variant="tonal"
                icon="plus"
                label={t('categories.new')}
                onPress={() => setSheet('new')}
              />
            )
          }
        >
          {options.length === 0 && (
            <QueryView query={categoriesQuery}>
              {() => (
                <>
                  <Text tone="neutral">
                    {canManage ? t('categories.emptyMessage') : t('categories.askAdmin')}
                  </Text>
                  {canManage && <SuggestionsButton list={CATEGORY_LIST} />}
                </>
              )}
            </QueryView>
          )}
        </OptionSheet>
      )}
      {sheet === 'new' && (
        <NewItemSheet list={CATEGORY_LIST} onCreated={selectCategory} onDismiss={closeSheet} />
      )}
    </>
  );
}
