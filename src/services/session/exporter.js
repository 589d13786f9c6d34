import { encodeScene } from '../../render/encodeScene.js';
import { findSceneBounds } from '../../render/findSceneBounds.js';
import { AppError, ErrorCode } from '../../utils/AppError.js';
import { buildScene } from './buildScene.js';

const FILE_TYPES = {
  png: { extension: 'png', mimeType: 'image/png' },
  jpeg: { extension: 'jpg', mimeType: 'image/jpeg' },
};

/** Returns a name such as 'Pare-2027-01-08-143005.png', in local time. */
function createFileName(extension) {
  const now = new Date();
  const padNumber = (number) => String(number).padStart(2, '0');
  const date = [now.getFullYear(), now.getMonth() + 1, now.getDate()].map(padNumber).join('-');
  const time = [now.getHours(), now.getMinutes(), now.getSeconds()].map(padNumber).join('');
  return `Pare-${date}-${time}.${extension}`;
}

/** Turns the session `state` into a file, and saves or shares it. */
export function createExporter({ services, state, onExported }) {
  let cache = { key: null, file: null };

  /** Returns the rect that trimming keeps. Throws if nothing is visible. */
  function getVisibleBounds() {
    const bounds = findSceneBounds(buildScene(state.get()));
    if (!bounds) throw new AppError(ErrorCode.EMPTY_SUBJECT, 'Every subject pixel has alpha=0');
    return bounds;
  }

  /**
   * Returns the export file, which is encoded again only if the picture or the options changed.
   * `format` is 'png' or 'jpeg'. `isTrimmed` applies to a picture without a background.
   */
  async function prepareFile({ format, isTrimmed = false }) {
    state.get().cutout.finishEdits();
    const key = [state.get().resultRevision, format, isTrimmed].join();
    if (key === cache.key) return cache.file;

    const visibleBounds = getVisibleBounds();
    const trimRect = isTrimmed ? visibleBounds : null;
    const bytes = encodeScene(buildScene(state.get()), { format, trimRect });
    const { extension, mimeType } = FILE_TYPES[format];
    const name = createFileName(extension);
    cache = { key, file: await services.exports.writeExportFile({ name, mimeType, bytes }) };
    return cache.file;
  }

  async function saveFile(file) {
    await services.exports.saveToPhotos(file);
    onExported();
  }

  async function shareFile(file) {
    await services.exports.shareFile(file);
    onExported();
  }

  return { getVisibleBounds, prepareFile, saveFile, shareFile };
}
