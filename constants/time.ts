export const NS_PER_MS = 1e6;
export const NS_PER_S = 1e9;

/** The running clock and the session's deadlines are looked at ten times a second. */
export const TICK_MS = 100;
