import type { SampleSprint } from '@/types/capture';

/** A phone has a real camera, so its bundle carries no sample. */
export const sampleSprint: SampleSprint | null = null;
