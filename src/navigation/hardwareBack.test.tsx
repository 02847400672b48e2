import { screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import {
  applyChange,
  enterText,
  launchSignedInApp,
  pressControls,
} from '../../test/appDriver';
import { createFakeServices } from '../../test/fakeServices';

let listeners = [];

/**
 * Follows Android's documented order: an open Modal takes the press; otherwise the listeners run, newest
 * first, until one returns true. Resolves to true when none does, and Android leaves the app.
 */
async function pressHardwareBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  let isHandled = true;
  await applyChange(() => {
    if (modal) {
      modal.props.onRequestClose();
    } else {
      isHandled = [...listeners].reverse().some(listener => listener());
    }
  });
  return !isHandled;
}

beforeEach(async () => {
  listeners = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.push(listener);
      return {
        remove: () =>
          (listeners = listeners.filter(other => other !== listener)),
      };
    });
  await launchSignedInApp(createFakeServices());
});

test('Back on Home leaves the app', async () => {
  expect(await pressHardwareBack()).toBe(true);
});

test('Back on a pushed screen returns to Home', async () => {
  await pressControls('Build a test');
  expect(await pressHardwareBack()).toBe(false);
  expect(screen.queryByText('Start test')).toBeNull();
});

test('Back closes a sheet', async () => {
  await pressControls(/Switch child$/);
  await pressHardwareBack();
  expect(screen.queryByText("Who's practising?")).toBeNull();
});

test('Back cancels a dialog and keeps its screen', async () => {
  await pressControls('Settings', 'Sign out');
  await pressHardwareBack();
  expect(screen.queryByText('Cancel')).toBeNull();
  expect(screen.getByText('Delete my data')).toBeOnTheScreen();
});

test('Back on an edited form keeps the typed text', async () => {
  await pressControls(/Switch child$/, 'Add a child');
  await enterText('Name', 'Kabir');
  await pressHardwareBack();
  expect(screen.getByDisplayValue('Kabir')).toBeOnTheScreen();
});
