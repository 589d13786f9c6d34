// Initial values of the editor settings and of a new project.

export const DEFAULT_EDITOR_SETTINGS = {
  brushSize: 40,
  intensity: 30,
  offsetOn: false,
  smartEdges: true,
};

export const DEFAULT_ADJUSTMENTS = {
  smooth: 0,
  brightness: 0,
  contrast: 0,
  saturation: 0,
  opacity: 100,
};

export const DEFAULT_BACKGROUND = { kind: 'none', color: null, bundledId: null, imageUri: null };

/**
 * `x` and `y` locate the subject's center as fractions of the background size. `scale` 1 fits the
 * subject inside the background. `rotation` is clockwise, in radians.
 */
export const DEFAULT_SUBJECT_TRANSFORM = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };
