import '@/global.css';

import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/ui/crash-boundary';
import { NoticeToast } from '@/components/ui/notice-toast';
import { startCrashReports } from '@/services/crash-reports/crash-reports';
import { loadStoredData } from '@/store/load-stored-data';
import { startPro } from '@/store/pro-store';
import { session } from '@/store/session-store';
import { useTutorialStore } from '@/store/tutorial-store';

import { Navigator } from './navigator';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

export function Root() {
  const [fontsLoaded, fontError] = useFonts({
    PlusJakartaSans_400Regular,
    PlusJakartaSans_600SemiBold,
    PlusJakartaSans_700Bold,
  });
  const [dataLoaded, setDataLoaded] = useState(false);
  const tutorialDone = useTutorialStore((state) => state.tutorialDone);
  const ready = dataLoaded && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.all([loadStoredData(), startPro()])
      .then(session.launch)
      .finally(() => setDataLoaded(true));
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <View className="flex-1 items-center bg-canvas">
      <View className="w-full max-w-[520px] flex-1 overflow-hidden">
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <CrashBoundary>
              <BottomSheetModalProvider>
                {ready && <Navigator firstLaunch={!tutorialDone} />}
              </BottomSheetModalProvider>
            </CrashBoundary>
            <NoticeToast />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </View>
      <StatusBar style="light" />
    </View>
  );
}
