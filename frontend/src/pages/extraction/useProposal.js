import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

const MIN_TRUSTED_CONFIDENCE = 0.8;

function getDoubt(value, confidence) {
  if (value === null || value === undefined || value === '') return 'missing';
  return confidence < MIN_TRUSTED_CONFIDENCE ? 'uncertain' : undefined;
}

/**
 * Fills a react-hook-form `form` with extracted values. A field that the user has edited keeps its
 * value, and has no warning. A value without an entry in `confidences` counts as certain.
 */
export function useProposal(form) {
  const { t } = useTranslation();
  const editedNames = useRef(new Set());
  const proposedNames = useRef(new Set());
  const [doubts, setDoubts] = useState({});

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          // Only an input's own event has a type; setValue has none.
          if (type !== 'change') return;
          const [fieldName] = name.split('.');
          editedNames.current.add(fieldName);
          setDoubts((current) =>
            current[fieldName] ? { ...current, [fieldName]: undefined } : current,
          );
        },
      }),
    [form],
  );

  const applyProposal = useCallback(
    (values, confidences = {}) => {
      const newDoubts = {};
      for (const [name, value] of Object.entries(values)) {
        if (editedNames.current.has(name)) continue;
        newDoubts[name] = getDoubt(value, confidences[name]);
        if (newDoubts[name] !== 'missing') {
          proposedNames.current.add(name);
          form.setValue(name, value, { shouldDirty: true });
          form.clearErrors(name);
        } else if (proposedNames.current.delete(name)) {
          // The current value was read from a document that this one replaces.
          form.resetField(name);
        }
      }
      setDoubts((current) => ({ ...current, ...newDoubts }));
    },
    [form],
  );

  function getWarning(name) {
    return doubts[name] && t(`extraction.warnings.${doubts[name]}`);
  }

  return { applyProposal, getWarning };
}
