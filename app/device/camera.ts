import type { CameraView } from 'expo-camera';
import { Platform } from 'react-native';
import { createLock } from '@/domain/lock';
import { pause } from '@/domain/pause';

/** iOS raises its greatest zoom to this power, where the others multiply theirs by it. */
export const ZOOM_STEPS = Platform.OS === 'ios' ? [0, 0.1, 0.2, 0.3, 0.4] : [0, 0.25, 0.4, 0.6, 0.8];

// Android would otherwise decode, turn and compress each picture again before taking the next.
const PICTURE = { imageType: 'jpg', quality: 0.85, skipProcessing: true } as const;

// Counted in beats, not by the clock, so that time spent suspended is not held against the camera.
const BEAT_MS = 50;
const MOST_BEATS = 300;

const isNotReady = (error: unknown) => (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';

/** Takes pictures in turn, as iOS refuses a second while one is pending. Early ones wait for the camera to start. */
export function createCaptureQueue() {
  const turns = createLock();
  let camera: CameraView | null = null;
  // Taps share their fate: when the camera stalls or goes, all that are queued fail at once.
  let session = { isOver: false };

  function endSession() {
    session.isOver = true;
    session = { isOver: false };
  }

  async function capture(tappedIn: typeof session): Promise<string> {
    // The tap's answer is drawn first.
    await pause();
    let taking: Promise<{ uri?: string }> | undefined;
    for (let beat = 0; beat < MOST_BEATS && (taking || !tappedIn.isOver); beat++) {
      const waiting = pause(BEAT_MS);
      try {
        taking ??= camera?.takePictureAsync({ ...PICTURE });
        const picture = await Promise.race([taking ?? waiting, waiting]);
        if (picture?.uri) return picture.uri;
        // When iOS cannot write the file, it answers without one.
        if (picture) throw new Error('The picture was not written');
      } catch (error) {
        if (!isNotReady(error)) throw error;
        taking = undefined;
        await waiting;
      }
    }
    if (!tappedIn.isOver) endSession();
    throw new Error('The camera has stopped');
  }

  return {
    /** Give it the camera once that is ready, and null when it goes. */
    attach(ready: CameraView | null) {
      camera = ready;
      if (!ready) endSession();
    },
    /** The picture's URI, for `files.moveIn`. */
    take(): Promise<string> {
      const tappedIn = session;
      return turns.run(() => capture(tappedIn));
    },
  };
}
