import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { DocumentMenu } from './components/DocumentMenu';
import { describeFile } from './formatting';
import { useDocumentQuery, usePagesQuery, useShareOriginal } from './hooks';
import { describePreviewStatus } from './previewStates';
import { adapters } from '../../adapters/registry';
import {
  Button,
  ButtonRow,
  DetailHeader,
  EmptyState,
  Notice,
  OnlineButton,
  QueryFallback,
  QueryScreen,
  ScreenFrame,
} from '../../components';
import { SCREEN_PADDING } from '../../theme';

function Pages({ document }) {
  const { t } = useTranslation();
  const query = usePagesQuery(document.id, document.preview_page_count);
  const pages = useMemo(
    () =>
      query.data?.map((uri, index) => ({ uri, label: t('documents.page', { number: index + 1 }) })),
    [query.data, t],
  );
  if (pages) return <adapters.PageViewer pages={pages} />;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QueryFallback query={query} />
    </ScrollView>
  );
}

function Footer({ document, onOpenAccess }) {
  const { t } = useTranslation();
  const shareAction = useShareOriginal(document);
  const { page_count: pageCount, preview_page_count: shownCount } = document;
  return (
    <>
      {pageCount > shownCount && (
        <Notice tone="neutral" message={t('documents.truncated', { shownCount, pageCount })} />
      )}
      <ButtonRow>
        {document.can_edit && (
          <OnlineButton
            variant="tonal"
            icon="account-multiple-outline"
            label={t('documents.access')}
            onPress={onOpenAccess}
          />
        )}
        <Button
          icon="export-variant"
          label={t('documents.sendFile')}
          isLoading={shareAction.isRunning}
          onPress={shareAction.run}
        />
      </ButtonRow>
    </>
  );
}

export function DocumentScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { id } = route.params;
  return (
    <QueryScreen title={t('documents.document')} query={useDocumentQuery(id)}>
      {(document) => (
        <ScreenFrame
          header={
            <DetailHeader
              title={document.name}
              subtitle={describeFile(document)}
              actions={<DocumentMenu document={document} />}
            />
          }
          footer={
            <Footer
              document={document}
              onOpenAccess={() => navigation.navigate('DocumentAccess', { id })}
            />
          }
        >
          {document.preview_status === 'ready' ? (
            <Pages document={document} />
          ) : (
            <ScrollView contentContainerStyle={styles.content}>
              <EmptyState {...describePreviewStatus(document.preview_status)} />
            </ScrollView>
          )}
        </ScreenFrame>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ content: { padding: SCREEN_PADDING } });
