import { encodeBitmap } from '../../src/render/codecs.js';
import { createProjectFromPhoto } from '../../src/services/createProjectFromPhoto.js';
import { openProjectSession } from '../../src/services/session/projectSession.js';
import { createProjectStore } from '../../src/services/store/projectStore.js';
import { decodeFile } from './decodeFile.js';
import { createMemoryServices } from './memoryServices.js';

const openSessions = [];

/** Makes CanvasKit's raster surfaces premultiplied, as they are on a phone. */
function createPremultipliedSurface(width, height) {
  const { AlphaType, ColorSpace, ColorType } = global.CanvasKit;
  const info = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
    colorSpace: ColorSpace.SRGB,
  };
  const pixels = global.CanvasKit.Malloc(Uint8Array, width * height * 4);
  return global.CanvasKit.MakeRasterDirectSurface(info, pixels, width * 4);
}

beforeEach(() => {
  jest.spyOn(global.CanvasKit, 'MakeSurface').mockImplementation(createPremultipliedSurface);
});

afterEach(() => openSessions.splice(0).forEach((session) => session.close()));

export function rethrowError(error) {
  throw error;
}

/** Opens the most recent project on `disk`, as a new launch of the app does. */
export async function reopenProject(disk) {
  const services = createMemoryServices({ disk });
  const store = createProjectStore(services);
  await store.loadIndex();
  const [projectId] = store.getProjectIds();
  const onSaveError = jest.fn();
  const session = await openProjectSession({
    services,
    store,
    projectId,
    onSaveError,
    onError: rethrowError,
  });
  openSessions.push(session);
  return { session, store, controls: services.controls, onSaveError };
}

/** Imports the bitmap `photo`, crops it to `cropPath` and saves the project. */
export async function startProject(photo, cropPath = null) {
  const services = createMemoryServices();
  const asset = { bytes: encodeBitmap(photo) };
  await createProjectFromPhoto({ services, store: createProjectStore(services), asset });
  const project = await reopenProject(services.controls.disk);
  project.session.applyCrop(cropPath);
  await project.session.flush();
  return project;
}

export function tapColor(session, point) {
  const options = { intensity: 0, everywhere: false, smartEdges: false };
  session.state.get().cutout.applyEdit((editor) => editor.applyMagicTap(point, options));
}

export async function exportBitmap(session, options = { format: 'png' }) {
  return decodeFile((await session.exporter.prepareFile(options)).bytes);
}

export function createRectPath(left, top, right, bottom) {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}
