import { useTranslation } from 'react-i18next';

import { Avatar, Card, Row } from '../../../components';
import { joinParts } from '../../../utils/text';
import { useLocationNames } from '../../entities/hooks';

export function IdentityCard({ name, role, locationIds, children }) {
  const { t } = useTranslation();
  const locationNames = useLocationNames(locationIds);
  return (
    <Card>
      <Row
        isFlush
        leading={<Avatar name={name} size={52} />}
        title={name}
        subtitle={joinParts(t(`roles.${role}`), locationNames)}
      />
      {children}
    </Card>
  );
}
