import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Typography } from '@/components/ui/typography';
import { useBackPress } from '@/hooks/use-back-press';
import { useBeginSprint } from '@/hooks/use-begin-sprint';
import { useSecondsUntil } from '@/hooks/use-now-ns';
import { discardResult, saveResult, useResultStore, type Review } from '@/store/result-store';
import { cancelSession, dispatch } from '@/store/session-store';
import { formatSeconds } from '@/utils/format-time';

type Question = { about: 'keeping' | 'counting'; after(): void };

function AutoSaveButton({ deadlineNs, onPress }: { deadlineNs: number; onPress(): void }) {
  return <Button label={`Save (${useSecondsUntil(deadlineNs)})`} onPress={onPress} />;
}

export function ResultActions({ review, doubtful }: { review: Review; doubtful: boolean }) {
  const { autoSaveNs, error } = useResultStore();
  const [question, setQuestion] = useState<Question | null>(null);
  const beginSprint = useBeginSprint();
  const time = formatSeconds(review.draft.timeMs);

  function finish(work: Promise<boolean>, after: () => void) {
    setQuestion(null);
    void work.then((succeeded) => succeeded && after());
  }

  function save(after = () => {}) {
    dispatch({ type: 'settle' });
    if (review.mustAskIfItCounts) setQuestion({ about: 'counting', after });
    else finish(saveResult(), after);
  }

  function leave(after: () => void) {
    if (doubtful && !review.upToDate) setQuestion({ about: 'keeping', after });
    else save(after);
  }

  useBackPress(() => leave(cancelSession));

  return (
    <View className="gap-2 px-4 pb-4 pt-2">
      {error && (
        <Typography role="alert" tone="caution">
          {error}
        </Typography>
      )}
      {review.upToDate ? (
        <Button label="Done" onPress={() => leave(cancelSession)} />
      ) : autoSaveNs !== null && !doubtful ? (
        <AutoSaveButton deadlineNs={autoSaveNs} onPress={save} />
      ) : (
        <Button label={error ? 'Try saving again' : 'Save'} onPress={save} />
      )}
      <View className="flex-row gap-2">
        <Button
          label="Discard"
          variant="quiet"
          onPress={() => finish(discardResult(), cancelSession)}
          className="flex-1"
        />
        <Button
          label="Next Sprint"
          variant="quiet"
          onPress={() => leave(beginSprint)}
          className="flex-1"
        />
      </View>
      {question && (
        <Dialog
          title={question.about === 'keeping' ? `Save ${time}?` : `Count ${time} for PBs?`}
          message={
            question.about === 'keeping'
              ? 'This time is in doubt, so it is saved only if you say so.'
              : `It is well under the ${review.draft.distance} m world record. Either way it is saved in History.`
          }
          onCancel={() => setQuestion(null)}
        >
          {question.about === 'keeping' ? (
            <>
              <Button label="Save" onPress={() => save(question.after)} />
              <Button
                label="Discard"
                variant="danger"
                onPress={() => finish(discardResult(), question.after)}
              />
            </>
          ) : (
            <>
              <Button
                label="Save without counting"
                onPress={() => finish(saveResult(false), question.after)}
              />
              <Button
                label="Count for PBs and averages"
                variant="quiet"
                onPress={() => finish(saveResult(true), question.after)}
              />
            </>
          )}
        </Dialog>
      )}
    </View>
  );
}
