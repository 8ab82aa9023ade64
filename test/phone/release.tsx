import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const register = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const Root = register.mock.lastCall[1]();

/** A phone crashes on text outside `Text`. A browser and the test renderer do not. */
const bareTextIn = (node) =>
  typeof node === 'string' ? [node] : node?.type === 'Text' ? [] : (node?.children ?? []).flatMap(bareTextIn);

export async function pass(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  expect([screen.toJSON()].flat().flatMap(bareTextIn)).toEqual([]);
}

/** A fresh install of what the release entry registers. */
export async function launch() {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  render(<Root />);
  await pass(100);
}

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(500);
}

export async function saveName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await tap('Save');
}
