import { inTransaction } from '@/database/connection';
import { insertRecords, type Records } from './records';

export const seed = (records?: Records) => inTransaction((db) => insertRecords(db, records));

/** Stops the phone's clock at an instant. Timers keep running. */
export function setClock(instant: number) {
  jest.useFakeTimers({
    now: instant,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'requestIdleCallback',
      'cancelIdleCallback',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}
