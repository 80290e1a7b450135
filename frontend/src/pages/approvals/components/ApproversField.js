import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Button,
  FieldFrame,
  IconButton,
  OptionSheet,
  Row,
  useField,
} from '../../../components';

/** Its value is the ordered array of approvers, each `{id, name}` of one of `members`. */
export function ApproversField({ name, members }) {
  const { t } = useTranslation();
  const {
    value: approvers,
    onChange,
    errorMessage,
  } = useField({
    name,
    validate: (value) => value.length > 0 || t('approvals.approverRequired'),
  });
  const [isAdding, setIsAdding] = useState(false);
  const options = members
    .filter((member) => !approvers.some(({ id }) => id === member.user_id))
    .map((member) => ({
      value: member.user_id,
      label: member.name,
      description: t(`roles.${member.role}`),
      leading: <Avatar name={member.name} />,
    }));

  function addApprover(id) {
    onChange([...approvers, { id, name: members.find((member) => member.user_id === id).name }]);
    setIsAdding(false);
  }

  function moveApproverUp(index) {
    const reordered = [...approvers];
    reordered.splice(index - 1, 2, approvers[index], approvers[index - 1]);
    onChange(reordered);
  }

  return (
    <>
      {approvers.map((approver, index) => (
        <Row
          key={approver.id}
          isFlush
          leading={<Avatar name={approver.name} />}
          title={approver.name}
          subtitle={t('approvals.stepOf', { step: index + 1, total: approvers.length })}
          trailing={
            <View style={styles.buttons}>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={t('approvals.moveApproverUp', { name: approver.name })}
                  onPress={() => moveApproverUp(index)}
                />
              )}
              <IconButton
                icon="close"
                label={t('approvals.removeApprover', { name: approver.name })}
                onPress={() => onChange(approvers.filter(({ id }) => id !== approver.id))}
              />
            </View>
          }
        />
      ))}
      <FieldFrame errorMessage={errorMessage} hint={t('approvals.approversHint')}>
        {options.length > 0 && (
          <Button
            variant="tonal"
            icon="account-plus-outline"
            label={t('approvals.addApprover')}
            onPress={() => setIsAdding(true)}
          />
        )}
      </FieldFrame>
      {isAdding && (
        <OptionSheet
          title={t('approvals.addApprover')}
          role="button"
          options={options}
          onSelect={addApprover}
          onDismiss={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 10 } });
