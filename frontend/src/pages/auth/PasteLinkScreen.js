import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormScreen, TextField } from '../../components';
import { openLink, parseLink } from '../../navigation/links';

export function PasteLinkScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { url: '' } });

  function openPastedLink(link) {
    navigation.goBack();
    openLink(link);
  }

  return (
    <FormScreen
      form={form}
      title={t('auth.pasteLink')}
      submitLabel={t('auth.openLink')}
      onSubmit={({ url }) => parseLink(url)}
      onSaved={openPastedLink}
    >
      <Card>
        <TextField
          name="url"
          label={t('auth.link')}
          hint={t('auth.linkHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          validate={(url) => parseLink(url) !== null || t('auth.notRappoLink')}
        />
      </Card>
    </FormScreen>
  );
}
