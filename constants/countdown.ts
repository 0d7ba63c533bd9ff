export const DEFAULT_COUNTDOWN_S = 5;
export const MAX_COUNTDOWN_S = 180;
