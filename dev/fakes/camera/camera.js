import { createStore } from 'zustand/vanilla';
import { drawScene } from './scenes.js';

const INITIAL_STATE = {
  permission: 'granted',
  promptAnswer: 'granted',
  isAvailable: true,
  scene: 'marsh',
  size: { widthPx: 768, heightPx: 1024 },
};

/**
 * @param {object} fileSystem
 * @param {(svg: string) => Promise<Uint8Array>} renderJpeg
 * @returns {object} the interface of device/camera.js, `capturePicture` for FakeCameraView, and controls
 */
export function createFakeCamera(fileSystem, renderJpeg) {
  const state = createStore(() => INITIAL_STATE);
  const callCounts = { openSettings: 0 };

  return {
    getPermission: () => state.getState().permission,
    async requestPermission() {
      const { permission, promptAnswer } = state.getState();
      if (permission === 'undetermined') state.setState({ permission: promptAnswer });
      return state.getState().permission === 'granted';
    },
    async openSettings() {
      callCounts.openSettings += 1;
    },

    async capturePicture() {
      const { scene, size } = state.getState();
      const uri = `${fileSystem.cacheDirectory}camera/${crypto.randomUUID()}.jpg`;
      await fileSystem.writeBytes(uri, await renderJpeg(drawScene(scene, size)));
      return uri;
    },

    state,
    callCounts,
    /** `promptAnswer` is the user's choice in the prompt that an `undetermined` permission shows. */
    setPermission: (permission, promptAnswer = 'granted') => state.setState({ permission, promptAnswer }),
    setAvailable: (isAvailable) => state.setState({ isAvailable }),
    setScene: (scene) => state.setState({ scene }),
    setSize: (size) => state.setState({ size }),
  };
}
