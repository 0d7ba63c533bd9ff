import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Typography } from '@/components/ui/typography';
import { CAMERA_PROBLEMS } from '@/constants/camera-problems';
import { openSettings } from '@/services/system-settings';
import type { CameraBlock } from '@/session/state';
import { notify } from '@/store/notice-store';
import { session } from '@/store/session-store';

export function openSystemSettings() {
  openSettings().catch((error: Error) => notify(error.message, 'error'));
}

function noticeFor(block: CameraBlock) {
  switch (block) {
    case 'undetermined':
      return {
        title: 'The camera stops the clock',
        advice: 'It watches the finish line. No picture leaves this device.',
        label: 'Allow camera',
        onPress: session.askForCamera,
      };
    case 'resting':
      return {
        title: 'Camera paused',
        advice: 'This keeps the phone cool.',
        label: 'Resume',
        onPress: session.wakeCamera,
      };
    case 'denied':
      return { ...CAMERA_PROBLEMS.denied, label: 'Open Settings', onPress: openSystemSettings };
    default:
      return { ...CAMERA_PROBLEMS[block], label: 'Try again', onPress: session.wakeCamera };
  }
}

type CameraNoticeProps = {
  block: CameraBlock;
  otherChoice: { label: string; onPress(): void } | null;
};

/** Takes the preview's place, saying why there is no picture and what to do. */
export function CameraNotice({ block, otherChoice }: CameraNoticeProps) {
  const { title, advice, label, onPress } = noticeFor(block);
  return (
    <View className="grow justify-center gap-2 rounded-card bg-surface p-4">
      <Typography role="alert" variant="subheading" className="text-center">
        {title}
      </Typography>
      <Typography tone="soft" className="mb-2 text-center">
        {advice}
      </Typography>
      <Button label={label} onPress={onPress} />
      {otherChoice && <Button {...otherChoice} variant="quiet" />}
    </View>
  );
}
