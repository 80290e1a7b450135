/** User actions, by visible labels. Each waits for its control. */
import { getDrawerStatusFromState } from '@react-navigation/drawer';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

import { navigationRef } from '../../src/navigation/navigationRef';

const PRESSABLE_ROLES = /^(button|radio|checkbox|tab)$/;

function listVisibleTexts() {
  return screen
    .queryAllByText(/./)
    .flatMap((element) => element.children.filter((child) => typeof child === 'string'));
}

/** Waits until `getValue` does not throw. A timeout lists the visible texts, not the whole tree. */
export function waitForScreen(getValue) {
  function describeTimeout(error) {
    return new Error(
      `${error.message.split('\n')[0]}\nVisible texts: ${listVisibleTexts().join(' | ')}`,
    );
  }
  return waitFor(getValue, { onTimeout: describeTimeout });
}

/** Unlike the `getBy` queries, this does not format the whole tree on each failed poll. */
function getLast(elements, description) {
  if (elements.length === 0) throw new Error(`no element matches ${description}`);
  return elements.at(-1);
}

/** Presses the topmost enabled control whose label or text is `name`. */
export function press(name) {
  return waitForScreen(() => {
    fireEvent.press(
      getLast(screen.queryAllByRole(PRESSABLE_ROLES, { name, disabled: false }), name),
    );
  });
}

export async function pressInDialog(name) {
  fireEvent.press(
    await waitForScreen(() => within(screen.getByTestId('dialog')).getByRole('button', { name })),
  );
}

export async function fill(label, text) {
  fireEvent.changeText(
    await waitForScreen(() => getLast(screen.queryAllByLabelText(label), label)),
    text,
  );
}

export async function select(label, optionLabel) {
  await press(label);
  await press(optionLabel);
}

/** Picks a `yyyy-MM-dd` date or an `HH:mm` time. */
export async function pick(label, value) {
  await press(label);
  const date = parseISO(value.includes(':') ? `2000-01-01T${value}` : value);
  fireEvent(await waitForScreen(() => screen.getByTestId('picker')), 'valueChange', {}, date);
  if (Platform.OS === 'ios') await press('Done');
}

export async function openModule(label) {
  await press('Menu');
  // The drawer unhides its content on the UI thread, which Jest does not have.
  const elements = screen.getAllByLabelText(label, { includeHiddenElements: true });
  fireEvent.press(elements.find((element) => element.props.role === 'menuitem'));
}

export function expectText(text) {
  return waitForScreen(() => expect(getLast(screen.queryAllByText(text), text)).toBeOnTheScreen());
}

export function expectLabel(label) {
  return waitForScreen(() =>
    expect(getLast(screen.queryAllByLabelText(label), label)).toBeOnTheScreen(),
  );
}

export function expectNoText(text) {
  return waitForScreen(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Reads the navigation state, because the drawer moves on the UI thread. */
export function expectDrawerStatus(expectedStatus) {
  return waitForScreen(() => {
    const [mainRoute] = navigationRef.getRootState().routes;
    expect(getDrawerStatusFromState(mainRoute.state)).toBe(expectedStatus);
  });
}
