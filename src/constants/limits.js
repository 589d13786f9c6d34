// Ranges and size limits of the product.

export const MAX_WORKING_SIDE = 2048;
export const MAX_EXPORT_SIDE = 4096;
export const MAX_IMPORT_MEGAPIXELS = 250;
export const THUMBNAIL_SIDE = 400;
export const MIN_CROP_AREA = 16 * 16;
export const MAX_HISTORY_STEPS = 30;
export const AUTOSAVE_DELAY_MS = 1000;

export const ZOOM_RANGE = { min: 1, max: 8 };
export const SUBJECT_SCALE_RANGE = { min: 0.1, max: 5 };
export const BRUSH_SIZE_RANGE = { min: 5, max: 150 };
export const INTENSITY_RANGE = { min: 0, max: 100 };

/** Magic Brush tests pixels within this multiple of the brush radius. */
export const MAGIC_BRUSH_REACH_FACTOR = 3;

export const ADJUSTMENT_RANGES = {
  smooth: { min: 0, max: 10 },
  brightness: { min: -100, max: 100 },
  contrast: { min: -100, max: 100 },
  saturation: { min: -100, max: 100 },
  opacity: { min: 0, max: 100 },
};
