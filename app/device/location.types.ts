import type { Fix } from '@/domain/fences';

/** `unasked` means that the system would still show its question. `off` is the phone's own location switch. */
export type LocationAccess = 'granted' | 'unasked' | 'denied' | 'approximate' | 'off';

export interface DeviceLocation {
  checkAccess(): Promise<LocationAccess>;
  /** Shows the system's question, and resolves once it is answered. */
  requestAccess(): Promise<void>;
  /** Reports fixes until the returned function is called. It can also fall silent. */
  watch(onFix: (fix: Fix) => void): () => void;
}
