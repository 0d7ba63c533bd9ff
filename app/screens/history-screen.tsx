import { HistoryList } from '@/components/history/history-list';
import { Screen } from '@/components/ui/screen';

export function HistoryScreen() {
  return (
    <Screen title="History" aboveTabs>
      <HistoryList />
    </Screen>
  );
}
