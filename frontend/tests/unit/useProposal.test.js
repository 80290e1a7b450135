import { act, renderHook } from '@testing-library/react-native';
import { useController, useForm } from 'react-hook-form';

import { initI18n } from '../../src/i18n/setup';
import { extractionFeature } from '../../src/pages/extraction';
import { useProposal } from '../../src/pages/extraction/useProposal';

function useAmountForm() {
  const form = useForm({ defaultValues: { amount: '' } });
  const { field } = useController({ name: 'amount', control: form.control });
  return { field, ...useProposal(form) };
}

function renderAmountForm() {
  const { result } = renderHook(useAmountForm);
  return {
    proposeAmount: (amount, confidence) =>
      act(async () => result.current.applyProposal({ amount }, { amount: confidence })),
    typeAmount: (amount) => act(async () => result.current.field.onChange(amount)),
    getField: () => [result.current.field.value, result.current.getWarning('amount')],
  };
}

beforeAll(() => initI18n([extractionFeature.translations]));

it('fills a field without a warning at a confidence of 0.8', async () => {
  const { proposeAmount, getField } = renderAmountForm();

  await proposeAmount('87.20', 0.8);

  expect(getField()).toEqual(['87.20', undefined]);
});

it('warns about a value of low confidence', async () => {
  const { proposeAmount, getField } = renderAmountForm();

  await proposeAmount('87.20', 0.79);

  expect(getField()).toEqual(['87.20', 'Hard to read, please check']);
});

it('keeps what the user typed before the proposal arrived', async () => {
  const { proposeAmount, typeAmount, getField } = renderAmountForm();

  await typeAmount('12.00');
  await proposeAmount('87.20', 0.5);

  expect(getField()).toEqual(['12.00', undefined]);
});

it('removes the warning when the user edits the field', async () => {
  const { proposeAmount, typeAmount, getField } = renderAmountForm();

  await proposeAmount('87.20', 0.5);
  await typeAmount('81.20');

  expect(getField()).toEqual(['81.20', undefined]);
});

it('clears the value of a replaced document that the new one lacks', async () => {
  const { proposeAmount, getField } = renderAmountForm();

  await proposeAmount('87.20', 0.9);
  await proposeAmount(null, 0);

  expect(getField()).toEqual(['', 'Not found on the document']);
});
