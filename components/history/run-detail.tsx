import { useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { deleteSprint, useSprintsStore } from '@/store/sprints-store';
import type { Sprint } from '@/types/sprint';
import { formatSeconds } from '@/utils/format-time';
import { personalBest } from '@/utils/records';

import { ConfirmDelete } from './confirm-delete';
import { NoteField } from './note-field';
import { RunSummary } from './run-summary';
import { SavedPhoto } from './saved-photo';

export function RunDetail({ run }: { run: Sprint }) {
  const sprints = useSprintsStore((state) => state.sprints);
  const [confirming, setConfirming] = useState(false);
  const scroller = useRef<ScrollView>(null);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        // The note is at the end, where the keyboard would cover it.
        onLayout={() => Keyboard.isVisible() && scroller.current?.scrollToEnd()}
      >
        <View className="gap-4 px-4 pb-4">
          <RunSummary run={run} best={personalBest(sprints, run.distance, run.athlete)} />
          <SavedPhoto name={run.photoPath} lineX={run.lineX} />
          <NoteField run={run} />
          <Button
            label="Delete"
            icon="trash-outline"
            variant="quiet"
            onPress={() => setConfirming(true)}
          />
        </View>
      </ScrollView>
      {confirming && (
        <ConfirmDelete
          title="Delete this sprint?"
          message={`The ${formatSeconds(run.timeMs)} over ${run.distance}\u00A0m goes for good, with its photo and note.`}
          action="Delete sprint"
          done="Sprint deleted."
          onDelete={() => deleteSprint(run.id)}
          onClose={() => setConfirming(false)}
        />
      )}
    </KeyboardAvoidingView>
  );
}
