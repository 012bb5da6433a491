import { expect, jest, test } from '@jest/globals';
import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { digestStringAsync, randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { appState } from '../../../src/device/appState.js';
import { backgroundSync } from '../../../src/device/backgroundSync.js';
import { createId, hashText } from '../../../src/device/crypto.js';
import { openDatabase } from '../../../src/device/database.js';
import { network } from '../../../src/device/network.js';
import { tokenStore } from '../../../src/device/tokenStore.js';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-background-task');
jest.mock('expo-crypto');
jest.mock('expo-task-manager');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
// The constant's value comes from the native module, so it is undefined here unless set.
jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule('expo-secure-store'),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));

test("each user's token has its own key, readable while the phone is locked", async () => {
  await tokenStore.writeToken('user-1', 'secret');
  await tokenStore.readToken('user-2');
  await tokenStore.deleteToken('user-3');
  const options = { keychainAccessible: 1 };
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token.user-1', 'secret', options);
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('token.user-2', options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('token.user-3', options);
});

test('the internet reachability probe is off', () => {
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('a network that does not reach the internet counts as online', async () => {
  refresh.mockResolvedValue({ isConnected: true, isInternetReachable: false });
  expect(await network.isConnected()).toBe(true);
});

test('only a known lack of network is reported as offline', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  for (const isConnected of [true, null, false]) addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener.mock.calls.flat()).toEqual([true, true, false]);
});

test('only the active state is the foreground', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  for (const state of ['active', 'inactive', 'background']) AppState.addEventListener.mock.lastCall[1](state);
  expect(listener.mock.calls.flat()).toEqual([true, false, false]);
});

test('the background task is registered to run every 15 minutes', () => {
  backgroundSync.registerTask(async () => {});
  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 });
});

test.each([
  ['Success', async () => {}],
  ['Failed', () => Promise.reject(new Error('Sync failed'))],
])('the background task reports %s to the system', async (resultName, runTask) => {
  backgroundSync.registerTask(runTask);
  expect(await defineTask.mock.lastCall[1]()).toBe(BackgroundTaskResult[resultName]);
});

test('the database keeps its file name, under which every release finds it', () => {
  openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('midrail.db');
});

test('text is hashed with SHA-256', () => {
  hashText('482913');
  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', '482913');
});

test('ids are random uuids', () => {
  randomUUID.mockReturnValue('uuid');
  expect(createId()).toBe('uuid');
});
