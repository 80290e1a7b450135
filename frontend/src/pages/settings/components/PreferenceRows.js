import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, Row, RowGroup } from '../../../components';
import { LANGUAGE_OPTIONS, setLanguage } from '../../../i18n/language';
import { setColorScheme, usePreferencesStore } from '../../../stores/preferencesStore';

const COLOR_SCHEMES = ['system', 'light', 'dark'];

function ChoiceRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(newValue) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <Row
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value).label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValues={[value]}
          onSelect={selectValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function PreferenceRows() {
  const { t, i18n } = useTranslation();
  const colorScheme = usePreferencesStore((state) => state.colorScheme);
  const schemeOptions = COLOR_SCHEMES.map((value) => ({
    value,
    label: t(`settings.colorSchemes.${value}`),
  }));
  return (
    <RowGroup>
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={i18n.language}
        onChange={setLanguage}
      />
      <ChoiceRow
        icon="theme-light-dark"
        title={t('settings.appearance')}
        options={schemeOptions}
        value={colorScheme}
        onChange={setColorScheme}
      />
    </RowGroup>
  );
}
