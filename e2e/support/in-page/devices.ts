export type Device = 'camera' | 'microphone';
/** "unasked" becomes "ready" when the app asks, and "refusing" becomes "denied". */
export type DeviceState = 'ready' | 'unasked' | 'refusing' | 'denied' | 'missing' | 'busy';

type Data = VideoFrame | AudioData;

const ERRORS = { denied: 'NotAllowedError', missing: 'NotFoundError', busy: 'NotReadableError' };
const PERMISSIONS = { unasked: 'prompt', refusing: 'prompt', missing: 'prompt', denied: 'denied' };

/** The app's end of a track. Unlike the browser's, it tells when the app has dealt with an item. */
class Outlet {
  readable: ReadableStream<Data>;
  private controller!: ReadableStreamDefaultController<Data>;
  private wanted = Promise.withResolvers<void>();
  open = true;

  constructor() {
    this.readable = new ReadableStream(
      {
        start: (controller) => void (this.controller = controller),
        pull: () => this.wanted.resolve(),
        cancel: () => this.shut(),
      },
      { highWaterMark: 0 },
    );
  }

  private shut() {
    this.open = false;
    this.wanted.resolve();
  }

  end() {
    if (this.open) this.controller.close();
    this.shut();
  }

  async send(data: Data) {
    await this.wanted.promise;
    if (!this.open) return data.close();
    this.wanted = Promise.withResolvers();
    this.controller.enqueue(data);
    await this.wanted.promise;
  }
}

export function replaceDevices(states: Record<Device, DeviceState>, onCameraRead: () => void) {
  let tracks: { device: Device; track: MediaStreamTrack; outlet?: Outlet }[] = [];
  const opened = { camera: 0, microphone: 0 };
  const live = (device: Device) => {
    tracks = tracks.filter(({ track }) => track.readyState === 'live');
    return tracks.filter((entry) => entry.device === device);
  };

  navigator.mediaDevices.getUserMedia = async (wanted) => {
    const device = wanted?.video ? 'camera' : 'microphone';
    if (states[device] === 'unasked') states[device] = 'ready';
    if (states[device] === 'refusing') states[device] = 'denied';
    if (states[device] !== 'ready') throw new DOMException(device, ERRORS[states[device]]);
    const track = new MediaStreamTrackGenerator({ kind: wanted?.video ? 'video' : 'audio' });
    tracks.push({ device, track });
    opened[device]++;
    return new MediaStream([track]);
  };
  navigator.mediaDevices.enumerateDevices = async () =>
    states.camera === 'missing' ? [] : [{ kind: 'videoinput' }];
  navigator.permissions.query = async ({ name }) => ({
    state: PERMISSIONS[states[name]] ?? 'granted',
  });
  globalThis.MediaStreamTrackProcessor = function ({ track }) {
    const outlet = new Outlet();
    const entry = tracks.find((candidate) => candidate.track === track)!;
    entry.outlet = outlet;
    if (entry.device === 'camera') onCameraRead();
    return outlet;
  };

  return {
    /** Resolves once the app has dealt with it. Nothing is made while nobody reads. */
    async send(device: Device, make: () => Data) {
      for (const { outlet } of live(device)) await outlet?.send(make());
    },
    set(device: Device, state: DeviceState) {
      states[device] = state;
      if (state === 'ready') return;
      for (const { track, outlet } of live(device)) {
        track.stop();
        outlet?.end();
      }
    },
    streams: () => ({
      camera: { opened: opened.camera, live: live('camera').length },
      microphone: { opened: opened.microphone, live: live('microphone').length },
    }),
  };
}
