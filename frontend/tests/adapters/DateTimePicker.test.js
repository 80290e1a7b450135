import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '../../src/adapters/DateTimePicker';
import { initI18n } from '../../src/i18n/setup';
import { ThemeProvider } from '../../src/theme/ThemeProvider';

beforeAll(() => initI18n([]));

it.each([
  ['date', '2027-03-11', '2027-03-28'],
  ['time', '08:00', '23:30'],
])('confirms the picked %s as a string', (mode, value, expectedValue) => {
  const onConfirm = jest.fn();
  render(<DateTimePicker mode={mode} value={value} onConfirm={onConfirm} />, {
    wrapper: ThemeProvider,
  });

  fireEvent(screen.getByTestId('picker'), 'valueChange', {}, new Date(2027, 2, 28, 23, 30));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});
