import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PreferenceRows } from './components/PreferenceRows';
import { SettingsSection } from './components/SettingsSection';
import { COMPANY_SETTINGS, DATA_SETTINGS, FINANCE_SETTINGS } from './entitySettings';
import { Row, RowGroup, Screen, SectionHeader } from '../../components';
import { ModuleHeader } from '../../navigation/ModuleHeader';
import { useUser } from '../../stores/sessionStore';
import { PersonalDataRows } from '../auth/components/PersonalDataRows';
import { useSignOut } from '../auth/hooks';
import { EntitySheet } from '../entities/components/EntitySheet';
import { DigestSetting } from '../notifications/components/DigestSetting';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const signOut = useSignOut();
  const [isEntitySheetOpen, setIsEntitySheetOpen] = useState(false);
  return (
    <Screen header={<ModuleHeader title={t('menu.Settings')} />}>
      <SettingsSection title={t('settings.company')} settings={COMPANY_SETTINGS}>
        <Row
          icon="swap-horizontal"
          title={t('settings.entities')}
          onPress={() => setIsEntitySheetOpen(true)}
        />
      </SettingsSection>
      <SettingsSection title={t('menu.groups.finance')} settings={FINANCE_SETTINGS} />
      <SettingsSection title={t('settings.data')} settings={DATA_SETTINGS} />
      <SectionHeader title={t('settings.app')} />
      <PreferenceRows />
      <DigestSetting />
      <SectionHeader title={t('settings.account')} caption={user.email} />
      <RowGroup>
        <Row
          icon="account-outline"
          title={t('profile.title')}
          onPress={() => navigation.navigate('Profile')}
        />
        <Row
          icon="lock-outline"
          title={t('auth.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          icon="link-variant"
          title={t('auth.pasteLink')}
          onPress={() => navigation.navigate('PasteLink')}
        />
        <Row icon="logout" tone="error" title={t('auth.signOut')} onPress={signOut} />
      </RowGroup>
      <PersonalDataRows />
      {isEntitySheetOpen && <EntitySheet onDismiss={() => setIsEntitySheetOpen(false)} />}
    </Screen>
  );
}
