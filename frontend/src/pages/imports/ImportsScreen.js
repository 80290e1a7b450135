import { useTranslation } from 'react-i18next';

import { ImportCard } from './components/ImportCard';
import { IMPORT_KINDS } from './importKinds';
import { useMembership } from '../../api/memberships';
import { DetailHeader, Row, RowGroup, Screen, SectionHeader } from '../../components';

const STEP_ICONS = { prepare: 'table-edit', check: 'table-search', save: 'table-check' };

/** Offers every kind of import, or only `route.params.kind`. */
export function ImportsScreen({ route }) {
  const { t } = useTranslation();
  const entityName = useMembership().entity.name;
  const kinds = route.params?.kind ? [route.params.kind] : Object.keys(IMPORT_KINDS);
  return (
    <Screen hasOverlap header={<DetailHeader title={t('imports.title')} subtitle={entityName} />}>
      {kinds.map((kind) => (
        <ImportCard key={kind} kind={kind} />
      ))}
      <SectionHeader title={t('imports.stepsTitle')} />
      <RowGroup>
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <Row
            key={step}
            icon={icon}
            tone="neutral"
            title={t(`imports.steps.${step}.title`)}
            subtitle={t(`imports.steps.${step}.message`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
