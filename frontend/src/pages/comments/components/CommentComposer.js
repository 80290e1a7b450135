import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { confirmDiscard, Icon, Touchable, useAction, useFieldBoxStyle } from '../../../components';
import { createStyles, MIN_TARGET_SIZE, RADII, TEXT_VARIANTS, usePalette } from '../../../theme';

const EMPTY_DRAFT = { body: '' };

export function CommentComposer({ onSend }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused });
  // Each text has its own id: a retry cannot post it twice, and an edited text is not dropped.
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const hasText = draft.body.trim() !== '';
  const sendAction = useAction(async () => {
    await onSend(draft);
    setDraft((currentDraft) => (currentDraft === draft ? EMPTY_DRAFT : currentDraft));
  });

  usePreventRemove(hasText, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  return (
    <View style={styles.row}>
      <TextInput
        aria-label={t('comments.write')}
        placeholder={t('comments.write')}
        placeholderTextColor={palette.textSecondary}
        multiline
        value={draft.body}
        onChangeText={(body) => setDraft({ id: randomUUID(), body })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[boxStyle, styles.input]}
      />
      <Touchable
        aria-label={t('comments.send')}
        disabled={!hasText || sendAction.isDisabled || sendAction.isRunning}
        style={styles.sendButton}
        onPress={() => sendAction.run()}
      >
        {sendAction.isRunning ? (
          <ActivityIndicator size={18} color={palette.onBrand} />
        ) : (
          <Icon name="arrow-up" tone="onBrand" />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    ...TEXT_VARIANTS.input,
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 140,
    paddingHorizontal: 12,
    paddingTop: 10,
    paddingBottom: 10,
    color: palette.text,
    // The border already shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  sendButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.brand,
  },
}));
