import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentThumbnail } from './DocumentThumbnail';
import {
  BottomSheet,
  Button,
  ButtonRow,
  Icon,
  OnlineButton,
  QueryView,
  Row,
  SearchBar,
  Text,
  TextLink,
} from '../../../components';
import { createStyles, RADII } from '../../../theme';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { formatPath } from '../folderPaths';
import { describeFile } from '../formatting';
import { useDocumentsQuery } from '../hooks';

function DocumentOptions({ documents, selectedIds, emptyMessage, onToggle }) {
  const styles = useStyles();
  if (documents.length === 0) {
    return (
      <Text tone="neutral" align="center" style={styles.emptyMessage}>
        {emptyMessage}
      </Text>
    );
  }
  return documents.map((document) => {
    const isSelected = selectedIds.includes(document.id);
    return (
      <Row
        key={document.id}
        isFlush
        role="checkbox"
        aria-label={document.name}
        aria-checked={isSelected}
        leading={<DocumentThumbnail document={document} />}
        title={document.name}
        subtitle={formatPath(document.folder) || describeFile(document)}
        trailing={
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={isSelected ? 'primary' : 'neutral'}
          />
        }
        style={styles.option}
        onPress={() => onToggle(document)}
      />
    );
  });
}

/**
 * Holds the search text inside the sheet's portal. From outside, the text would reach the input
 * one commit late, and the native input would revert each keystroke first.
 */
function DocumentSearch(optionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useDocumentsQuery({ search });
  const emptyMessage = search ? t('states.noMatchTitle') : t('documents.emptyTitle');
  return (
    <>
      <View style={styles.searchFrame}>
        <SearchBar
          placeholder={t('documents.search')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <QueryView query={query}>
        {(documents) => (
          <DocumentOptions documents={documents} emptyMessage={emptyMessage} {...optionProps} />
        )}
      </QueryView>
      {query.hasNextPage && (
        <TextLink
          label={t('common.more')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

/** Searches the documents of all folders, newest first. */
export function DocumentPickerSheet({ title, onUpload, onDismiss, ...optionProps }) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          <OnlineButton variant="tonal" label={t('documents.upload')} onPress={onUpload} />
          <Button label={t('common.done')} onPress={onDismiss} />
        </ButtonRow>
      }
    >
      <DocumentSearch {...optionProps} />
    </BottomSheet>
  );
}

const useStyles = createStyles((palette) => ({
  searchFrame: { borderWidth: 1, borderColor: palette.outline, borderRadius: RADII.card },
  option: { paddingVertical: 6 },
  emptyMessage: { paddingVertical: 24 },
}));
