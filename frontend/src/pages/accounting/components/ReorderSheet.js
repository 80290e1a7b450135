import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormSheet, IconTile, Row, Touchable } from '../../../components';
import { useReorderListItems } from '../hooks';

function MoveButton({ icon, ...props }) {
  return (
    <Touchable style={styles.button} {...props}>
      <IconTile name={icon} tone={props.disabled ? 'neutral' : 'primary'} />
    </Touchable>
  );
}

export function ReorderSheet({ list, items, onDismiss }) {
  const { t } = useTranslation();
  const reorderListItems = useReorderListItems(list);
  const form = useForm({ defaultValues: { items } });
  const { fields, swap } = useFieldArray({ control: form.control, name: 'items' });
  return (
    <FormSheet
      form={form}
      title={t('accounting.reorder')}
      successMessage={t('common.saved')}
      onSubmit={(values) => reorderListItems(values.items.map((item) => item.id))}
      onDismiss={onDismiss}
    >
      {fields.map(({ id, name }, index) => (
        <Row
          key={id}
          isFlush
          title={name}
          trailing={
            <View style={styles.buttons}>
              <MoveButton
                icon="arrow-up"
                aria-label={t('accounting.moveUp', { name })}
                disabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <MoveButton
                icon="arrow-down"
                aria-label={t('accounting.moveDown', { name })}
                disabled={index === fields.length - 1}
                onPress={() => swap(index, index + 1)}
              />
            </View>
          }
        />
      ))}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 4 },
  button: { padding: 2 },
});
