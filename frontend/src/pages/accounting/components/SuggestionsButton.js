import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components';
import { useAddSuggestedItems } from '../hooks';

/** Adds the industry's suggested items to `list`. */
export function SuggestionsButton({ list }) {
  const { t } = useTranslation();
  const addSuggestedItems = useAddSuggestedItems(list);
  return (
    <ActionButton
      icon="auto-fix"
      label={t('accounting.useSuggestions')}
      onPress={addSuggestedItems}
    />
  );
}
