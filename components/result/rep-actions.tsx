import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Typography } from '@/components/ui/typography';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSecondsUntil } from '@/hooks/use-now-ns';
import { notify } from '@/store/notice-store';
import { session, useSession } from '@/store/session-store';
import { useSprintsStore } from '@/store/sprints-store';
import type { Rep } from '@/types/rep';

function AutoSaveButton({ deadlineNs, onPress }: { deadlineNs: number; onPress(): void }) {
  return <Button label={`Save (${useSecondsUntil(deadlineNs)})`} onPress={onPress} />;
}

type RepActionsProps = { rep: Rep; onDone(): void; onNext?(): void };

export function RepActions({ rep, onDone, onNext }: RepActionsProps) {
  const navigation = useAppNavigation();
  const autoSaveNs = useSession((state): number | undefined => state.autoSaveNs[rep.id]);
  const failure = useSprintsStore((state) => state.unwritten[rep.id]);
  const saved = rep.status === 'saved' && !failure;

  function save() {
    if (session.save(rep.id) === 'no-free-sprints') navigation.navigate('Paywall');
  }

  function discard() {
    session
      .discard(rep.id)
      .catch((error: Error) => notify(`Not deleted. ${error.message}`, 'error'));
  }

  return (
    <>
      {!!failure && (
        <Typography role="alert" tone="caution">
          Not saved. {failure}
        </Typography>
      )}
      {saved ? (
        <Button key="done" label="Done" onPress={onDone} />
      ) : autoSaveNs !== undefined ? (
        <AutoSaveButton deadlineNs={autoSaveNs} onPress={save} />
      ) : (
        <Button
          key="save"
          label={rep.status === 'saved' ? 'Try saving again' : 'Save'}
          onPress={save}
        />
      )}
      <View className="flex-row gap-2">
        {/* It keeps its width when the rep saves itself, so it never slides under a thumb. */}
        <Button
          label="Discard"
          variant="quiet"
          onPress={discard}
          className={onNext ? 'min-w-[30%]' : 'flex-1'}
        />
        {onNext && (
          <Button label="Next Sprint" variant="quiet" onPress={onNext} className="flex-1" />
        )}
        {onNext && !saved && (
          <Button label="Done" variant="quiet" onPress={onDone} className="min-w-[25%]" />
        )}
      </View>
    </>
  );
}
