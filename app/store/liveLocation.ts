import { AppState } from 'react-native';
import { create } from 'zustand';
import { deviceLocation } from '@/device/location';
import type { LocationAccess } from '@/device/location.types';
import { isUsable, type Fix } from '@/domain/fences';
import { timeOfFix, type Arrival } from '@/domain/fixTime';

export interface LiveLocation {
  /** Undefined until the phone has answered. */
  access: LocationAccess | undefined;
  /** The latest fix, however poor. */
  fix: Fix | null;
  /** The latest fix that is accurate and recent enough for a fence. */
  usableFix: Fix | null;
  /** True once a usable fix has been a long time coming. */
  isSlow: boolean;
}

const NO_FIX = { fix: null, usableFix: null, isSlow: false };
const RESTART_AFTER_SILENT_SECONDS = 15;
const SLOW_AFTER_SECONDS = 30;

export const useLiveLocation = create<LiveLocation>(() => ({ access: undefined, ...NO_FIX }));

function startWatch() {
  let stopFixes: (() => void) | undefined;
  let stopped = false;
  let lastArrival: Arrival | undefined;
  let silentSeconds = 0;
  let waitedSeconds = 0;

  function publish(fix = useLiveLocation.getState().fix) {
    const earlier = useLiveLocation.getState();
    const usableFix = [fix, earlier.usableFix].find((candidate) => isUsable(candidate, Date.now())) ?? null;
    if (usableFix) waitedSeconds = 0;
    const isSlow = waitedSeconds >= SLOW_AFTER_SECONDS;
    if (fix !== earlier.fix || usableFix !== earlier.usableFix || isSlow !== earlier.isSlow) {
      useLiveLocation.setState({ fix, usableFix, isSlow });
    }
  }

  function receive(fix: Fix) {
    if (stopped) return;
    const arrival = { stampedAt: fix.at, arrivedAt: Date.now() };
    silentSeconds = 0;
    publish({ ...fix, at: timeOfFix(arrival, lastArrival) });
    lastArrival = arrival;
  }

  async function restart() {
    silentSeconds = 0;
    publish();
    const access = await deviceLocation.checkAccess().catch(() => 'off' as const);
    if (stopped) return;
    stopFixes?.();
    useLiveLocation.setState(access === 'granted' ? { access } : { access, ...NO_FIX });
    stopFixes = access === 'granted' ? deviceLocation.watch(receive) : undefined;
  }

  // A watch ends without a word on an error or a withdrawn permission, so silence restarts it.
  const timer = setInterval(() => {
    silentSeconds += 1;
    waitedSeconds = stopFixes ? waitedSeconds + 1 : 0;
    if (silentSeconds >= (stopFixes ? RESTART_AFTER_SILENT_SECONDS : 2)) void restart();
    else publish();
  }, 1000);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && void restart());
  void restart();

  return {
    restart,
    stop() {
      stopped = true;
      clearInterval(timer);
      foreground.remove();
      stopFixes?.();
      useLiveLocation.setState(NO_FIX);
    },
  };
}

let watch: ReturnType<typeof startWatch> | undefined;
let screensWatching = 0;

/** Keeps `useLiveLocation` current until the returned function is called. Screens share one watch. */
export function watchLocation(): () => void {
  screensWatching += 1;
  watch ??= startWatch();
  return () => {
    screensWatching -= 1;
    // The next screen takes focus in this same turn, and inherits the fix.
    queueMicrotask(() => {
      if (screensWatching > 0) return;
      watch?.stop();
      watch = undefined;
    });
  };
}

export async function requestLocationAccess(): Promise<void> {
  await deviceLocation.requestAccess();
  await watch?.restart();
}
