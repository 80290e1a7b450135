import { BottomSheet, Button } from 'rappo-app/src/components';
import { RADII, TEXT_VARIANTS, usePalette } from 'rappo-app/src/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export function DateTimePicker({ mode, title, value, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [inputValue, setInputValue] = useState(value);
  const style = {
    padding: 16,
    border: `1px solid ${palette.outline}`,
    borderRadius: RADII.input,
    background: palette.card,
    color: palette.text,
    font: `18px ${TEXT_VARIANTS.input.fontFamily}`,
  };
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <input
        data-testid="picker"
        type={mode}
        value={inputValue}
        style={style}
        onChange={(event) => setInputValue(event.target.value)}
      />
      <Button
        label={t('common.done')}
        disabled={!inputValue}
        onPress={() => onConfirm(inputValue)}
      />
    </BottomSheet>
  );
}
