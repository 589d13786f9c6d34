import { DEFAULT_BACKGROUND } from '../../constants/defaults.js';
import { MAX_EXPORT_SIDE } from '../../constants/limits.js';
import { decodeImage } from '../../render/codecs.js';
import { loadBundledImage } from './projectContent.js';

/** Returns the session's commands that change the background. */
export function createBackgroundActions({ services, state, updateResult }) {
  function setBackground(background, stateFields) {
    const previousImage = state.get().backgroundImage;
    updateResult({
      background: { ...DEFAULT_BACKGROUND, ...background },
      backgroundImage: null,
      ...stateFields,
    });
    previousImage?.dispose();
  }

  async function setBundledBackground(bundledId) {
    const backgroundImage = await loadBundledImage(services, bundledId);
    setBackground({ kind: 'bundled', bundledId }, { backgroundImage, lastBundledId: bundledId });
  }

  function setBackgroundPhoto(bytes) {
    setBackground({ kind: 'image' }, { backgroundImage: decodeImage(bytes), lastPhoto: bytes });
  }

  async function importBackgroundPhoto(asset) {
    setBackgroundPhoto(await services.images.normalizeImage(asset, MAX_EXPORT_SIDE));
  }

  return {
    clearBackground: () => setBackground({ kind: 'none' }),
    setBackgroundColor: (color) => setBackground({ kind: 'color', color }, { lastColor: color }),
    setBundledBackground,
    setBackgroundPhoto,
    importBackgroundPhoto,
  };
}
