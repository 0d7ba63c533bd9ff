import { render } from '@testing-library/react-native';

import { CameraFeed } from '@/services/camera/camera-feed';

import { pass } from './phone';

export const REQUEST = { lineX: 0.5, sensitivity: 'medium', watching: false, placement: 0 };

/** Mounts the phone's feed, and lets it run for a second and a half. */
export async function mountFeed(firstProps = {}) {
  const events = [];
  const faults = [];
  let props = { source: 'device', active: true, locked: false, request: REQUEST, ...firstProps };
  const element = () => (
    <CameraFeed
      {...props}
      onEvent={(event) => events.push(event)}
      onFault={(fault) => faults.push(fault)}
    />
  );
  const view = render(element());
  await pass(1500);
  function update(change) {
    props = { ...props, ...change };
    view.rerender(element());
  }
  return {
    view,
    events,
    faults,
    update,
    async restart() {
      update({ active: false });
      await pass(200);
      events.length = 0;
      update({ active: true });
      await pass(1500);
    },
  };
}
