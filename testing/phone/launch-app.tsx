import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { Root } from '@/app/root';

import { pass } from './phone';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const appStateListeners = new Set();

AppState.addEventListener = (_name, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export function setAppState(state) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
}

/** Nothing is laid out under Jest, so each view that asks is told the same size. */
export async function layOut() {
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 420 } } };
  const views = screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout);
  await act(async () => views.forEach((view) => view.props.onLayout(event)));
}

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(500);
  await layOut();
}

export async function launchApp() {
  AppState.currentState = 'active';
  render(<Root />);
  await pass(500);
  await layOut();
}
