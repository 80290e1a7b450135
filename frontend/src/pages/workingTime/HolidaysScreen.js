import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership } from '../../api/memberships';
import {
  Card,
  DetailHeader,
  FilterPills,
  ListScreen,
  Notice,
  OnlineButton,
  Pill,
  PillRow,
  Row,
} from '../../components';
import { HolidaySheet } from './components/HolidaySheet';
import { NewHolidaySheet } from './components/NewHolidaySheet';
import { useHolidaysQuery, useWorkingTimeModelsQuery } from './hooks';
import { formatDayTitle } from '../../utils/dateFormats';
import { YearSwitcher } from '../absences/components/YearSwitcher';
import { getCurrentYear } from '../absences/days';
import { useLocationsQuery } from '../entities/hooks';

function HolidayRow({ holiday, onPress }) {
  const { t } = useTranslation();
  const pill = holiday.is_observed ? (
    holiday.is_custom && <Pill tone="primary" label={t('holidays.custom')} />
  ) : (
    <Pill label={t('holidays.notObserved')} />
  );
  return (
    <Row
      icon={holiday.is_observed ? 'calendar-star-outline' : 'calendar-remove-outline'}
      tone={holiday.is_observed ? 'primary' : 'neutral'}
      title={holiday.name}
      subtitle={formatDayTitle(holiday.date, 'long')}
      onPress={onPress}
    >
      {pill && <PillRow>{pill}</PillRow>}
    </Row>
  );
}

function CantonFilter({ entity, value, onChange }) {
  const { t } = useTranslation();
  const locations = useLocationsQuery().data ?? [];
  const cantons = new Set([entity, ...locations].map(({ canton }) => canton ?? entity.canton));
  if (cantons.size < 2) return null;
  const options = [...cantons].map((canton) => ({ value: canton, label: t(`cantons.${canton}`) }));
  return <FilterPills options={options} value={value} onChange={onChange} />;
}

export function HolidaysScreen() {
  const { t } = useTranslation();
  const { entity } = useMembership();
  const [canton, setCanton] = useState(entity.canton);
  const [year, setYear] = useState(getCurrentYear);
  const [openHoliday, setOpenHoliday] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const models = useWorkingTimeModelsQuery().data;

  function buildSections(holidays) {
    const items = holidays.map((holiday) => ({ ...holiday, id: holiday.date }));
    const renderItem = (holiday) => (
      <HolidayRow holiday={holiday} onPress={() => setOpenHoliday(holiday)} />
    );
    return [{ key: 'holidays', items, renderItem }];
  }

  return (
    <>
      <ListScreen
        hasOverlap
        header={<DetailHeader title={t('settings.holidays')} subtitle={t(`cantons.${canton}`)} />}
        query={useHolidaysQuery(canton, year)}
        buildSections={buildSections}
        listHeader={
          <>
            <Card>
              <YearSwitcher year={year} onChange={setYear} />
            </Card>
            <CantonFilter entity={entity} value={canton} onChange={setCanton} />
            {models?.every((model) => model.holiday_rule === 'leave_days') && (
              <Notice tone="primary" message={t('holidays.unusedHint')} />
            )}
          </>
        }
        floatingAction={
          <OnlineButton icon="plus" label={t('holidays.new')} onPress={() => setIsAdding(true)} />
        }
      />
      {openHoliday && (
        <HolidaySheet
          holiday={openHoliday}
          canton={canton}
          year={year}
          onDismiss={() => setOpenHoliday(null)}
        />
      )}
      {isAdding && (
        <NewHolidaySheet canton={canton} year={year} onDismiss={() => setIsAdding(false)} />
      )}
    </>
  );
}
