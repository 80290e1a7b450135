import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMembership } from '../../../api/memberships';
import { Row, RowGroup, SectionHeader } from '../../../components';

/** The `settings` that the user's role may open. `children` are further rows. */
export function SettingsSection({ title, settings, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useMembership();
  const allowedSettings = settings.filter(({ permission }) => permissions.includes(permission));
  if (allowedSettings.length === 0 && !children) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {allowedSettings.map(({ route, titleKey, icon }) => (
          <Row
            key={route}
            icon={icon}
            title={t(titleKey)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        {children}
      </RowGroup>
    </>
  );
}
