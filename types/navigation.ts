import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Time: undefined;
  History: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Tutorial: undefined;
  RunDetail: { id: string };
  Check: { id: string };
  PhoneCheck: undefined;
  Paywall: undefined;
};
