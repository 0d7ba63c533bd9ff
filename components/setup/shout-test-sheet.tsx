import { View } from 'react-native';

import { ListeningIndicator } from '@/components/run/listening-indicator';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Typography } from '@/components/ui/typography';
import { session, useSession, useSetup } from '@/store/session-store';
import type { ShoutGrade } from '@/timing/voice/shout-test';

import { NumberedSteps } from './numbered-steps';
import { adviseOnShouts } from './shout-advice';
import { VoiceFaultBanner } from './voice-fault-banner';

const GRADES = {
  clear: { label: 'Clear', icon: 'checkmark-circle', color: 'good' },
  faint: { label: 'Faint', icon: 'volume-low', color: 'caution' },
  missed: { label: 'Missed', icon: 'close-circle', color: 'danger' },
} as const;

function Listening() {
  const { caller, lastDistance } = useSetup();
  const fault = useSession(({ microphone }) => microphone.fault);
  if (fault) return <VoiceFaultBanner fault={fault} />;
  const steps = [
    caller === 'start'
      ? `Leave the phone and walk to the ${lastDistance} m start.`
      : 'Stand where you will call the start from.',
    'Shout START three times, a few seconds apart.',
    'Come back to see how it heard you.',
  ];
  return (
    <>
      <ListeningIndicator />
      <NumberedSteps steps={steps} />
      <Typography tone="soft">
        It learns your voice from this, keeps no sound and uses no free sprint.
      </Typography>
      <Button label="Show my shouts" onPress={session.finishShoutTest} />
    </>
  );
}

function Graded({ grades }: { grades: ShoutGrade[] }) {
  const { title, advice, next } = adviseOnShouts(grades);

  function chooseCountdown() {
    session.changeSetup({ startMethod: 'countdown' });
    session.closeShoutTest();
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {grades.map((grade, index) => (
          <View
            key={index}
            testID="shout-grade"
            className="min-w-[4rem] flex-1 items-center gap-1 rounded-card bg-raised py-4"
          >
            <Icon name={GRADES[grade].icon} size={28} color={GRADES[grade].color} />
            <Typography variant="label">{GRADES[grade].label}</Typography>
          </View>
        ))}
      </View>
      <View role="alert" className="gap-1">
        <Typography variant="subheading">{title}</Typography>
        <Typography tone="soft">{advice}</Typography>
      </View>
      <View className="gap-2">
        <Button
          label={next === 'done' ? 'Done' : 'Test again'}
          onPress={next === 'done' ? session.closeShoutTest : session.startShoutTest}
        />
        {next === 'countdown' && (
          <Button label="Use a countdown" variant="quiet" onPress={chooseCountdown} />
        )}
      </View>
    </>
  );
}

export function ShoutTestSheet() {
  const test = useSession((state) => state.shoutTest);
  if (!test) return null;
  return (
    <Sheet title="Test my shout" onClose={session.closeShoutTest}>
      {test.phase === 'listening' ? <Listening /> : <Graded grades={test.grades} />}
    </Sheet>
  );
}
