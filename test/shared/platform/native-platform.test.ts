import NetInfo from '@react-native-community/netinfo';
import { deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { Alert } from 'react-native';

import { createNativePlatform } from '@/shared/platform/native/native-platform';

jest.mock('@/shared/map/native/NativeMapAdapter', () => ({}));
jest.mock('@/shared/map/native/load-native-region-bundle', () => ({}));
jest.mock('@/shared/platform/native/native-files', () => ({}));
jest.mock('@/shared/platform/native/native-location', () => ({}));
jest.mock('@/shared/platform/native/native-photos', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly' }));

const CONFIRMATION = { title: 'Delete?', confirmLabel: 'Delete', cancelLabel: 'Keep' };

const platform = createNativePlatform();

test('never runs the reachability check', () => {
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('keeps secrets in the secure store of this phone only', async () => {
  await platform.secureStore.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', { keychainAccessible: 'thisDeviceOnly' });
});

test('keeps the screen awake until it is released', () => {
  const releaseScreen = platform.keepScreenAwake();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseScreen();

  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test.each([
  ['Delete', true],
  ['Keep', false],
])('resolves a confirmation answered with %s to %s', async (label, expectedAnswer) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons?.find(({ text }) => text === label)?.onPress?.());

  expect(await platform.requestConfirmation(CONFIRMATION)).toBe(expectedAnswer);
});

test('treats a dismissed confirmation as a refusal', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

  expect(await platform.requestConfirmation(CONFIRMATION)).toBe(false);
});
