import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PreferenceRows } from './components/PreferenceRows';
import { ENTITY_SETTINGS } from './entitySettings';
import { useMembership } from '../../api/memberships';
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
  const { permissions } = useMembership();
  const signOut = useSignOut();
  const [isEntitySheetOpen, setIsEntitySheetOpen] = useState(false);
  const entitySettings = ENTITY_SETTINGS.filter(({ permission }) =>
    permissions.includes(permission),
  );
  return (
    <Screen header={<ModuleHeader title={t('menu.Settings')} />}>
      <SectionHeader title={t('settings.company')} />
      <RowGroup>
        {entitySettings.map(({ route, titleKey, icon }) => (
          <Row
            key={route}
            icon={icon}
            title={t(titleKey)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        <Row
          icon="swap-horizontal"
          title={t('settings.entities')}
          onPress={() => setIsEntitySheetOpen(true)}
        />
      </RowGroup>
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
