import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkingTimeModelsQuery, useWorkingTimePresetsQuery } from './hooks';
import { formatTerms, formatVacation, formatWorkdays } from './termFormats';
import { useMembership } from '../../api/memberships';
import {
  BottomSheet,
  Card,
  DetailHeader,
  Icon,
  ListScreen,
  OnlineButton,
  Pill,
  PillRow,
  QueryView,
  Row,
  StatStrip,
} from '../../components';
import { openRoute } from '../../navigation/navigationRef';
import { formatDayRange } from '../../utils/dateFormats';
import { getToday } from '../../utils/dates';
import { formatHours } from '../../utils/hours';
import { joinParts } from '../../utils/text';
import { INDUSTRY_ICONS } from '../entities/industries';

function ModelCard({ model }) {
  const { t } = useTranslation();
  const seasons = model.seasons.filter((season) => season.last_day >= getToday());
  return (
    <Card onPress={() => openRoute('WorkingTimeModelForm', { model })}>
      <Row
        isFlush
        icon="calendar-clock-outline"
        title={model.name}
        subtitle={joinParts(
          formatWorkdays(model.workdays),
          t(`workingTime.holidayRules.${model.holiday_rule}`),
        )}
        trailing={<Icon name="chevron-right" tone="neutral" />}
      />
      <StatStrip
        stats={[
          { label: t('workingTime.week'), value: formatHours(model.weekly_hours * 60) },
          { label: t('workingTime.maximum'), value: formatHours(model.max_weekly_hours * 60) },
          { label: t('contracts.vacation'), value: formatVacation(model) },
        ]}
      />
      {(model.is_default || seasons.length > 0) && (
        <PillRow>
          {model.is_default && (
            <Pill tone="success" icon="check" label={t('workingTime.isDefault')} />
          )}
          {seasons.map((season) => (
            <Pill
              key={season.first_day}
              tone="primary"
              label={joinParts(
                season.name,
                formatDayRange(season.first_day, season.last_day),
                formatHours(season.weekly_hours * 60),
              )}
            />
          ))}
        </PillRow>
      )}
    </Card>
  );
}

function PresetSheet({ onDismiss }) {
  const { t } = useTranslation();

  function openForm({ industry, terms }) {
    onDismiss();
    const model = { ...terms, name: t(`industries.${industry}`), is_default: false, seasons: [] };
    openRoute('WorkingTimeModelForm', { model });
  }

  return (
    <BottomSheet title={t('workingTime.choosePreset')} onDismiss={onDismiss}>
      <QueryView query={useWorkingTimePresetsQuery()}>
        {(presets) =>
          presets.map((preset) => (
            <Row
              key={preset.industry}
              isFlush
              icon={INDUSTRY_ICONS[preset.industry]}
              title={t(`industries.${preset.industry}`)}
              subtitle={formatTerms(preset.terms)}
              onPress={() => openForm(preset)}
            />
          ))
        }
      </QueryView>
    </BottomSheet>
  );
}

export function WorkingTimeModelsScreen() {
  const { t } = useTranslation();
  const { entity } = useMembership();
  const [isChoosingPreset, setIsChoosingPreset] = useState(false);
  const renderItem = (model) => <ModelCard model={model} />;
  return (
    <>
      <ListScreen
        header={<DetailHeader title={t('settings.workingTimeModels')} subtitle={entity.name} />}
        query={useWorkingTimeModelsQuery()}
        buildSections={(models) => [{ key: 'models', items: models, hasCards: true, renderItem }]}
        floatingAction={
          <OnlineButton
            icon="plus"
            label={t('workingTime.newModel')}
            onPress={() => setIsChoosingPreset(true)}
          />
        }
      />
      {isChoosingPreset && <PresetSheet onDismiss={() => setIsChoosingPreset(false)} />}
    </>
  );
}
