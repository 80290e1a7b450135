import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  createAdmin,
  expectDrawerStatus,
  expectLabel,
  expectNoText,
  expectText,
  fill,
  openModule,
  press,
  renderApp,
} from '../support';

function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openChangedForm() {
  await openModule('Settings');
  await press('Company details');
  await fill('Company name', 'Mine AG');
}

beforeEach(async () => renderApp(await createAdmin()));

it('closes the drawer', async () => {
  await press('Menu');
  await expectDrawerStatus('open');

  pressBackButton();

  await expectDrawerStatus('closed');
});

it('closes a sheet, and keeps the form below it', async () => {
  await openChangedForm();
  await press('Industry');
  await expectText('Construction');

  pressBackButton();

  await expectNoText(/^(Construction|Keep editing)$/);
  await expectLabel('Company name');
});

it('asks before it leaves a changed form', async () => {
  await openChangedForm();

  pressBackButton();

  await expectText('Keep editing');
});
