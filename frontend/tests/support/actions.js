/** User actions, by visible labels. Each waits for its control. */
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { parseISO } from 'date-fns';
import { Platform } from 'react-native';

/** Presses the topmost enabled control whose label or text is `name`. */
export async function press(name) {
  const controls = await screen.findAllByRole(/^(button|radio|checkbox|tab)$/, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

export async function pressInDialog(name) {
  fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

export async function fill(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

export async function select(label, optionLabel) {
  await press(label);
  await press(optionLabel);
}

/** Picks a `yyyy-MM-dd` date or an `HH:mm` time. */
export async function pick(label, value) {
  await press(label);
  const date = parseISO(value.includes(':') ? `2000-01-01T${value}` : value);
  fireEvent(await screen.findByTestId('picker'), 'valueChange', {}, date);
  if (Platform.OS === 'ios') await press('Done');
}

export async function openModule(label) {
  await press('Menu');
  fireEvent.press(await screen.findByRole('menuitem', { name: label }));
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export async function expectLabel(label) {
  expect((await screen.findAllByLabelText(label))[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
