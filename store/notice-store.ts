import { create } from 'zustand';

export type Notice = {
  message: string;
  /** A lasting notice waits for a tap: the runner may be minutes from the phone. */
  kind: 'success' | 'error' | 'lasting';
};

export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function notify(message: string, kind: Notice['kind'] = 'success') {
  useNoticeStore.setState({ notice: { message, kind } });
}

export function dismissNotice() {
  useNoticeStore.setState({ notice: null });
}
