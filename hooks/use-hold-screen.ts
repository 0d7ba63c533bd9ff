import { useEffect } from 'react';

import { session } from '@/store/session-store';

/** While the caller is mounted, a START or a finish is kept but does not take the screen. */
export const useHoldScreen = () => useEffect(() => session.holdScreen(), []);
