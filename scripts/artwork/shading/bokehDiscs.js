import { addLight } from './color.js';
import { getLength, smoothstep } from './math.js';

// The lens barrel clips the aperture toward the corners of the frame (optical vignetting).
const BARREL_SHIFT = 0.5;

/**
 * Adds defocused point lights to `baseColor` at (x, y). A disc is
 * { x, y, radius, softness, color, intensity }, with `softness` as a fraction of `radius`.
 */
export function addBokehDiscs(baseColor, discs, x, y) {
  let color = baseColor;
  for (const disc of discs) {
    if (Math.abs(y - disc.y) > disc.radius || Math.abs(x - disc.x) > disc.radius) continue;
    const offsetX = (x - disc.x) / disc.radius;
    const offsetY = (y - disc.y) / disc.radius;
    const barrelDistance = getLength(
      offsetX + (disc.x - 0.5) * BARREL_SHIFT,
      offsetY + (disc.y - 0.5) * BARREL_SHIFT,
    );
    const distance = Math.max(getLength(offsetX, offsetY), barrelDistance / 1.15);
    const coverage = smoothstep(1, 1 - disc.softness, distance);
    const rimGain = 1 + 0.25 * smoothstep(0.6, 1, distance);
    color = addLight(color, disc.color, disc.intensity * coverage * rimGain);
  }
  return color;
}
