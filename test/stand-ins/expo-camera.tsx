import { randomUUID } from 'node:crypto';
import { createPermissionHook } from 'expo';
import { File, Paths } from 'expo-file-system';
import { Component } from 'react';
import { View } from 'react-native';
import { aPicture } from '../pictures';

const DEFAULTS = {
  /** `undetermined`, `granted` or `denied`. */
  permission: 'granted',
  /** What the user says when the system asks. */
  answer: 'granted',
  starts: true,
  /** Awaited during each capture, to slow it or to fail it. */
  whileCapturing: async () => {},
  /** The props of the camera that is running. */
  running: null,
};

export const lens = { ...DEFAULTS };

const readPermission = async () => ({
  status: lens.permission,
  granted: lens.permission === 'granted',
  canAskAgain: lens.permission !== 'denied',
});

export const useCameraPermissions = createPermissionHook({
  getMethod: readPermission,
  requestMethod() {
    if (lens.permission === 'undetermined') lens.permission = lens.answer;
    return readPermission();
  },
});

/** Where both phones' cameras put a picture. Gives its URI. */
export function putInCache(picture) {
  const file = new File(Paths.cache, 'Camera', `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(new Uint8Array(picture));
  return file.uri;
}

let picturesTaken = 0;

export class CameraView extends Component {
  isFree = false;

  componentDidMount() {
    lens.running = this.props;
    setTimeout(() => {
      this.isFree = lens.starts;
      if (lens.starts) this.props.onCameraReady();
      else this.props.onMountError({ message: 'Camera could not be started' });
    });
  }

  componentDidUpdate() {
    lens.running = this.props;
  }

  componentWillUnmount() {
    lens.running = null;
  }

  /** As on a phone: one at a time, into the cache, and only while the camera runs. No two are alike. */
  async takePictureAsync() {
    if (!this.isFree)
      throw Object.assign(new Error('Camera is not ready yet'), { code: 'ERR_CAMERA_NOT_READY' });
    this.isFree = false;
    try {
      await lens.whileCapturing();
      const picture = await aPicture({ width: 48, height: 64 + picturesTaken++ });
      if (!lens.running || lens.permission !== 'granted') throw new Error('Image could not be captured');
      return { uri: putInCache(picture) };
    } finally {
      this.isFree = true;
    }
  }

  render() {
    return <View />;
  }
}

export function resetStandIn() {
  Object.assign(lens, DEFAULTS);
}
