import { Platform } from 'react-native';

import { watchUp } from './tilt';

const mockListeners = new Set();
jest.mock('expo-sensors/build/ExponentAccelerometer', () => ({
  setUpdateInterval: async () => {},
  addListener(name, listener) {
    if (name === 'accelerometerDidUpdate') mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
}));

it('points to the top of an upright phone on both platforms, until it is stopped', () => {
  const onUp = jest.fn();
  const stop = watchUp(onUp);
  const sign = Platform.OS === 'ios' ? -1 : 1;
  mockListeners.forEach((listener) => listener({ x: 0.1 * sign, y: sign, z: 0.2 * sign }));
  expect(onUp.mock.calls).toEqual([[{ x: 0.1, y: 1, z: 0.2 }]]);
  stop();
  expect(mockListeners.size).toBe(0);
});
