import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { TabBar } from '@/components/ui/tab-bar';
import palette from '@/constants/palette.json';
import { useSession } from '@/store/session-store';
import type { StackRoutes, TabRoutes } from '@/types/navigation';

import { CheckScreen } from './screens/check-screen';
import { HistoryScreen } from './screens/history-screen';
import { PaywallScreen } from './screens/paywall-screen';
import { PhoneCheckScreen } from './screens/phone-check-screen';
import { ProgressScreen } from './screens/progress-screen';
import { RunDetailScreen } from './screens/run-detail-screen';
import { SettingsScreen } from './screens/settings-screen';
import { TimeScreen } from './screens/time-screen';
import { TutorialScreen } from './screens/tutorial-screen';

// It is off by default in a browser, where the keyboard could then reach the tabs behind.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.canvas } };

function Tabs() {
  const idle = useSession(({ state }) => state === 'idle');
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => idle && <TabBar {...props} />}
    >
      <Tab.Screen name="Time" component={TimeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigator({ firstLaunch }: { firstLaunch: boolean }) {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={firstLaunch ? 'Tutorial' : 'Tabs'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Tutorial" component={TutorialScreen} />
        <Stack.Screen name="RunDetail" component={RunDetailScreen} />
        <Stack.Screen name="Check" component={CheckScreen} />
        <Stack.Screen name="PhoneCheck" component={PhoneCheckScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
