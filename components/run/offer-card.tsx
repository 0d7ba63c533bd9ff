import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { dismissNotice } from '@/store/notice-store';
import { dispatch, useSessionStore } from '@/store/session-store';
import { judge } from '@/timing/session/outcome';
import { formatSeconds } from '@/utils/format-time';

function accept() {
  dismissNotice();
  dispatch({ type: 'accept-offer' });
}

export function OfferCard() {
  const offer = useSessionStore((session) => session.offer);
  const outcome = offer && judge(offer);
  if (!outcome) return null;
  const time = formatSeconds(outcome.timeMs);
  return (
    <Banner title={`START was not confirmed. Use ${time}?`}>
      <View className="flex-row gap-2">
        <Button
          label="Dismiss"
          variant="quiet"
          onPress={() => dispatch({ type: 'dismiss-offer' })}
          className="flex-1"
        />
        <Button label={`Use ${time}`} onPress={accept} className="flex-1" />
      </View>
    </Banner>
  );
}
