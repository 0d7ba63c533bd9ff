import { heldBytes } from '@/timing/finish/testing/held-bytes';

import { joinParcels, takeParcel } from './window-parcels';

const frames = (count, bytes) =>
  Array.from({ length: count }, (_, timestampNs) => {
    const plane = () => ({ data: new Uint8Array(bytes / 3) });
    return { timestampNs, luma: plane(), cb: plane(), cr: plane() };
  });
const outline = ({ peakNs, sketches, photos }) => [
  peakNs,
  ...[sketches, photos].map((list) => list.map(({ timestampNs }) => timestampNs)),
];

it('sends windows whole and in order, a few megabytes at a time', () => {
  const waiting = [
    { peakNs: 1, sketches: frames(39, 450_000), photos: frames(4, 1_800_000) },
    { peakNs: 2, sketches: frames(3, 450_000), photos: [] },
  ];
  const expected = waiting.map(outline);
  const [parcels, received] = [[], []];
  while (waiting.length > 0) {
    const parcel = takeParcel(waiting);
    expect(heldBytes(parcel)).toBeLessThanOrEqual(5e6);
    parcels.push(parcel);
    if (parcel.isLast) received.push(joinParcels(parcels.splice(0)));
  }
  expect(received.map(outline)).toEqual(expected);
});

it('sends a frame that is larger than a parcel', () => {
  expect(takeParcel([{ sketches: [], photos: frames(1, 9e6) }]).isLast).toBe(true);
});
