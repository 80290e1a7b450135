import { useTranslation } from 'react-i18next';

import { Pill, Row, RowGroup, SectionHeader } from '../../../components';
import { openRoute } from '../../../navigation/navigationRef';

const STEPS = [
  { name: 'has_location', icon: 'map-marker-outline', route: 'LocationForm', params: {} },
  { name: 'has_staff', icon: 'account-plus-outline', route: 'Invite' },
  { name: 'has_trustee', icon: 'briefcase-outline', route: 'Invite', params: { role: 'trustee' } },
  { name: 'has_categories', icon: 'tag-outline', route: 'Categories' },
  { name: 'has_opening_balance', icon: 'wallet-outline', route: 'CashBook' },
];

export function FirstSteps({ steps }) {
  const { t } = useTranslation();
  const doneCount = Object.values(steps).filter(Boolean).length;
  return (
    <>
      <SectionHeader
        title={t('home.firstSteps.title')}
        caption={t('home.firstSteps.progress', { doneCount, stepCount: STEPS.length })}
      />
      <RowGroup>
        {STEPS.map(({ name, icon, route, params }) => {
          const title = t(`home.firstSteps.${name}`);
          return steps[name] ? (
            <Row
              key={name}
              icon="check"
              tone="success"
              title={title}
              trailing={<Pill tone="success" label={t('home.firstSteps.done')} />}
            />
          ) : (
            <Row key={name} icon={icon} title={title} onPress={() => openRoute(route, params)} />
          );
        })}
      </RowGroup>
    </>
  );
}
