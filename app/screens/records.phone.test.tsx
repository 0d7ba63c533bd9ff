import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Path } from 'react-native-svg';

import { makeRun } from '@/services/storage/testing/runs';
import { deleteAllData, saveSprint, useSprintsStore } from '@/store/sprints-store';

import { HistoryScreen } from './history-screen';
import { ProgressScreen } from './progress-screen';
import { RunDetailScreen } from './run-detail-screen';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/store/pro-store', () => ({ useIsPro: () => true }));

// The chart leaves timers running.
jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });

const Stack = createNativeStackNavigator();

async function open(component) {
  await deleteAllData();
  await saveSprint(makeRun({ timeMs: 12_630 }), null);
  await saveSprint(makeRun({ timeMs: 12_400 }), null);
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={component} />
        <Stack.Screen name="RunDetail" component={RunDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test('a run is opened from History, given a note and deleted', async () => {
  await open(HistoryScreen);
  fireEvent.press(await screen.findByRole('button', { name: /12.40 seconds, personal best/ }));
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Tailwind');
  await waitFor(() => expect(useSprintsStore.getState().sprints[0].note).toBe('Tailwind'));

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete sprint' }));
  await screen.findByRole('button', { name: /12.63 seconds, personal best/ });
});

test('Progress draws its chart, and a double tap on Export opens one share sheet', async () => {
  await open(ProgressScreen);
  const dateAxis = await screen.findByText(/May.*, \d\d:\d\d$/);
  fireEvent(dateAxis, 'layout', { nativeEvent: { layout: { width: 280 } } });
  const paths = screen.UNSAFE_getAllByType(Path).map((path) => path.props.d);
  expect(paths).toContainEqual(expect.stringMatching(/^M ?5 [\d.]+ L ?275 /));

  const exportButton = screen.getByRole('button', { name: 'Export CSV' });
  await act(async () => {
    fireEvent.press(exportButton);
    fireEvent.press(exportButton);
  });
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(await new File(shareAsync.mock.calls[0][0]).text()).toMatch(/12\.63.*\r\n.*12\.40/);
});
