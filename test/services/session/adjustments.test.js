import { DEFAULT_ADJUSTMENTS } from '../../../src/constants/defaults.js';
import { drawBitmap, getPixel } from '../../support/bitmaps.js';
import { matchColor } from '../../support/matchColor.js';
import {
  createRectPath,
  exportBitmap,
  startProject,
  tapColor,
} from '../../support/sessionHarness.js';
import { drawSquarePhoto, ERASED, SQUARE, WALL, WALL_POINT } from '../../support/squarePhoto.js';

function exportAdjusted(session, adjustments) {
  session.setAdjustments({ ...DEFAULT_ADJUSTMENTS, ...adjustments });
  return exportBitmap(session);
}

async function startSquareCutout() {
  const { session } = await startProject(drawSquarePhoto());
  tapColor(session, WALL_POINT);
  return session;
}

const getAlpha = (bitmap, x, y) => getPixel(bitmap, x, y)[3];

describe('a subject of color 200,100,50', () => {
  test.each([
    [{ brightness: 20 }, [226, 126, 76, 255]],
    [{ brightness: -100 }, [73, 0, 0, 255]],
    [{ contrast: 50 }, [236, 86, 11, 255]],
    [{ contrast: -100 }, [128, 128, 128, 255]],
    [{ saturation: 50 }, [241, 91, 16, 255]],
    [{ saturation: -100 }, [118, 118, 118, 255]],
    [{ opacity: 60 }, [200, 100, 50, 153]],
  ])('with %j exports as %j', async (adjustments, expected) => {
    const exported = await exportAdjusted(await startSquareCutout(), adjustments);

    expect(getPixel(exported, 50, 40)).toEqual(matchColor(expected));
  });

  test('gets brightness before contrast', async () => {
    const exported = await exportAdjusted(await startSquareCutout(), {
      brightness: 40,
      contrast: -50,
    });

    // The reverse order gives 215,165,140.
    expect(getPixel(exported, 50, 40)).toEqual(matchColor([189, 139, 114, 255]));
  });

  test('gets contrast before saturation', async () => {
    const exported = await exportAdjusted(await startSquareCutout(), {
      brightness: 40,
      contrast: 100,
      saturation: -100,
    });

    // Contrast clips red at 255. The reverse order clips nothing and gives 210.
    expect(getPixel(exported, 50, 40)).toEqual(matchColor([184, 184, 184, 255]));
  });

  test('keeps its opacity away from a smoothed edge', async () => {
    const exported = await exportAdjusted(await startSquareCutout(), { opacity: 40, smooth: 6 });

    expect(getAlpha(exported, 50, 40)).toBe(102);
  });
});

test('adjustments leave erased pixels at 0,0,0,0', async () => {
  const exported = await exportAdjusted(await startSquareCutout(), { brightness: 80 });

  expect(getPixel(exported, 5, 5)).toEqual(ERASED);
});

test('adjustments leave the background unchanged', async () => {
  const session = await startSquareCutout();
  session.setBackgroundColor('#336699');

  const exported = await exportAdjusted(session, {
    brightness: 50,
    contrast: 50,
    saturation: -50,
    opacity: 50,
    smooth: 5,
  });

  expect(getPixel(exported, 29, 40)).toEqual([0x33, 0x66, 0x99, 255]);
});

describe('Smooth', () => {
  test('raises alpha steadily from the edge inward', async () => {
    const exported = await exportAdjusted(await startSquareCutout(), { smooth: 8 });

    const [edge, middle, inner] = [30, 33, 37].map((x) => getAlpha(exported, x, 40));
    expect(edge).toBeLessThan(50);
    expect(middle).toBeGreaterThan(edge + 50);
    expect(inner).toBeGreaterThan(middle + 50);
  });

  test('brings no erased pixel back', async () => {
    const exported = await exportAdjusted(await startSquareCutout(), { smooth: 10 });

    expect(getPixel(exported, 29, 40)).toEqual(ERASED);
  });

  test('keeps the color of the feathered pixels', async () => {
    const exported = await exportAdjusted(await startSquareCutout(), { smooth: 8 });

    expect(getPixel(exported, 33, 40).slice(0, 3)).toEqual(matchColor(SQUARE.slice(0, 3), 2));
  });

  test('leaves the frame of an uncropped photo opaque', async () => {
    const { session } = await startProject(drawSquarePhoto());

    expect(getPixel(await exportAdjusted(session, { smooth: 10 }), 0, 0)).toEqual(WALL);
  });

  test('feathers a lasso edge that lies on the frame of the working image', async () => {
    const { session } = await startProject(drawSquarePhoto(), createRectPath(10, 10, 90, 70));

    expect(getAlpha(await exportAdjusted(session, { smooth: 8 }), 79, 30)).toBeLessThan(50);
  });

  test('leaves the side opaque where the lasso left the photo', async () => {
    const { session } = await startProject(drawSquarePhoto(), createRectPath(10, 10, 90, 95));

    expect(getAlpha(await exportAdjusted(session, { smooth: 8 }), 40, 69)).toBe(255);
  });

  test('keeps the alpha inside a translucent area', async () => {
    const { session } = await startProject(drawBitmap(40, 40, () => [255, 255, 255, 100]));

    expect(getAlpha(await exportAdjusted(session, { smooth: 8 }), 20, 20)).toBe(100);
  });
});
