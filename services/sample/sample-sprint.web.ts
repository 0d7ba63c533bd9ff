import type { SampleSprint } from '@/types/capture';

import { playSample, rewindSample } from './sample-player';

export const sampleSprint: SampleSprint | null = { play: playSample, rewind: rewindSample };
