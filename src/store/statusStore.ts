import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  undo?: () => void;
}

/** What the app has to tell the user, whatever screen is open. */
interface Status {
  /** The last call got no reply. */
  offline: boolean;
  /** Something that the user made is not yet stored on the device. */
  saveFailed: boolean;
  /** Something stored on the device could not be read. */
  damaged: boolean;
  toast: Toast | null;
  /** What the latest Generate has to say about its batch. */
  lastBatch: { strategyId: string; notices: string[] } | null;
}

export const createStatusStore = () =>
  createStore<Status>(() => ({ offline: false, saveFailed: false, damaged: false, toast: null, lastBatch: null }));

export type StatusStore = ReturnType<typeof createStatusStore>;
