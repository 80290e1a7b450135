import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errorMessages';
import { Button, EmptyState } from '../../../components';

const SETUP_ROUTES = {
  import_needs_location: 'Locations',
  import_needs_revenue_type: 'RevenueTypes',
};

/** Says why the whole file was rejected, and links to a setting that is missing. */
export function FileErrorState({ error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setupRoute = SETUP_ROUTES[error.code];
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="error"
      title={t('imports.rejectedTitle')}
      message={getErrorMessage(error)}
    >
      {setupRoute && (
        <Button
          variant="tonal"
          label={t('imports.setUp')}
          onPress={() => navigation.replace(setupRoute)}
        />
      )}
    </EmptyState>
  );
}
