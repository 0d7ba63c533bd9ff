export type StartMethod = 'voice' | 'countdown';

/** Where START is shouted: by the runner at the start, or by someone beside the phone. */
export type Caller = 'start' | 'phone';
