import { screen } from '@testing-library/react-native';

import { expectText, fill, press, renderApp } from '../support';
import { createRestaurantAdmin } from '../support/revenue';

it('8. Revenue totals', async () => {
  await renderApp(await createRestaurantAdmin());
  await press('Revenue');
  await press('Enter day');

  await fill('Kitchen', '1’200.00');
  await fill('Card', '1150');

  await expectText('Payments are short by CHF 50.00');
  expect(screen.getByRole('button', { name: 'Save day' })).toBeDisabled();
});
