import { ScrollView } from 'react-native';

import { ProStatus } from '@/components/paywall/pro-status';
import { DataSettings } from '@/components/settings/data-settings';
import { SettingsGroup } from '@/components/settings/settings-group';
import { SettingsRow } from '@/components/settings/settings-row';
import { TimingSettings } from '@/components/settings/timing-settings';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen title="Settings" aboveTabs>
      <ScrollView contentContainerClassName="gap-5 px-4 pb-4">
        <ProStatus />
        <TimingSettings />
        <SettingsGroup title="Help">
          <SettingsRow
            icon="pulse-outline"
            label="Check this phone"
            onPress={() => navigation.navigate('PhoneCheck')}
          />
          <SettingsRow
            icon="play-circle-outline"
            label="Replay tutorial"
            onPress={() => navigation.navigate('Tutorial')}
          />
        </SettingsGroup>
        <DataSettings />
      </ScrollView>
    </Screen>
  );
}
