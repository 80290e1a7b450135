import { useTranslation } from 'react-i18next';

import { ActionButton, ButtonRow, Card, OnlineButton, Row, Text } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';
import { usePickSpreadsheetAction, useShareTemplate } from '../hooks';
import { IMPORT_KINDS } from '../importKinds';

export function ImportCard({ kind }) {
  const { t } = useTranslation();
  const shareTemplate = useShareTemplate(kind);
  const pickAction = usePickSpreadsheetAction((file) => openRoute('ImportPreview', { kind, file }));
  const title = t(`imports.${kind}.title`);
  return (
    <Card>
      <Row
        isFlush
        icon={IMPORT_KINDS[kind].icon}
        title={title}
        subtitle={t(`imports.${kind}.requiredColumns`)}
      />
      <Text>{t(`imports.${kind}.description`)}</Text>
      <ButtonRow>
        <ActionButton
          variant="tonal"
          icon="tray-arrow-down"
          label={t('imports.template')}
          onPress={() => shareTemplate(`${t('imports.template')} ${title}`)}
        />
        <OnlineButton label={t('imports.chooseFile')} onPress={pickAction.run} />
      </ButtonRow>
    </Card>
  );
}
