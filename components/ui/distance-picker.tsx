import { DISTANCES, type Distance } from '@/constants/distances';

import { Segmented } from './segmented';

const OPTIONS = DISTANCES.map((value) => ({ value, label: `${value} m` }));

export function DistancePicker(props: { value: Distance; onChange(distance: Distance): void }) {
  return <Segmented label="Distance" options={OPTIONS} {...props} />;
}
