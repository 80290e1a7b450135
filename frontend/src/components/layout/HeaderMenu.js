import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from './HeaderButton';
import { OptionSheet } from '../feedback/OptionSheet';

/**
 * A header button with a sheet of `actions`. Each is an option of `OptionSheet` with either
 * `run()` or `renderSheet(onDismiss)`. Falsy entries are left out.
 */
export function HeaderMenu({ title, actions, children }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const availableActions = actions.filter(Boolean);
  const findAction = (value) => availableActions.find((action) => action.value === value);
  const closeSheet = () => setOpenSheet(null);

  function selectAction(value) {
    setOpenSheet(value);
    findAction(value).run?.();
  }

  return (
    <>
      <HeaderButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <OptionSheet
          role="button"
          title={title}
          options={availableActions.map(({ run, renderSheet, ...option }) => option)}
          onSelect={selectAction}
          onDismiss={closeSheet}
        >
          {children}
        </OptionSheet>
      )}
      {findAction(openSheet)?.renderSheet?.(closeSheet)}
    </>
  );
}
