import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import { getErrorMessage } from '../../api/errorMessages';
import { useIsSmallScreen } from '../../theme';
import { Button } from '../controls/Button';

/** Cached data stays visible through any error, except one saying that it is gone. */
export function hasQueryData(query) {
  return query.data !== undefined && query.error?.status !== 404;
}

function BackButton() {
  const { t } = useTranslation();
  // Undefined inside a bottom sheet, which renders outside of the navigator.
  const navigation = useContext(NavigationContext);
  if (!navigation?.canGoBack()) return null;
  return <Button variant="tonal" label={t('common.goBack')} onPress={navigation.goBack} />;
}

/** The state of a query without data: not found, offline, failed or loading. */
export function QueryFallback({ query }) {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  if (query.error?.status === 404) {
    return (
      <EmptyState
        icon="help-circle-outline"
        title={t('states.notFoundTitle')}
        message={t('errors.not_found')}
      >
        <BackButton />
      </EmptyState>
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState
      // On a small screen, the illustration would push Retry under a floating button.
      icon={isSmallScreen ? undefined : 'alert-circle-outline'}
      tone="error"
      title={t('states.errorTitle')}
      message={getErrorMessage(query.error)}
    >
      {query.error.isTransient ? (
        <Button
          icon="refresh"
          label={t('common.retry')}
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      ) : (
        <BackButton />
      )}
    </EmptyState>
  );
}

/** Renders `children(data)` once `query` has data. */
export function QueryView({ query, children }) {
  return hasQueryData(query) ? children(query.data) : <QueryFallback query={query} />;
}
