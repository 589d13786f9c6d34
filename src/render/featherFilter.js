import { BlendMode, Skia, TileMode } from '@shopify/react-native-skia';

/** Alpha of 1/8 or more counts as inside the subject, so translucent areas keep their alpha. */
const COVERAGE_GAIN = 8;
/** A blurred edge is within 3% of its final value at 2 standard deviations. */
const SIGMAS_PER_RADIUS = 2;

/**
 * Returns an image filter that fades alpha from 0 at the subject's outline to its original value
 * `radius` pixels inside. It never increases alpha. `track` is the callback of `withResources`.
 */
export function createFeatherFilter(radius, track) {
  function mapAlpha(input, { gain, offset }) {
    const matrix = [...Array(18).fill(0), gain, offset];
    return track(
      Skia.ImageFilter.MakeColorFilter(track(Skia.ColorFilter.MakeMatrix(matrix)), input),
    );
  }

  const sigma = radius / SIGMAS_PER_RADIUS;
  const coverage = mapAlpha(null, { gain: COVERAGE_GAIN, offset: 0 });
  const blurred = track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, coverage));
  // Blurred coverage is 0.5 on the outline; map 0.5..1 to 0..1.
  const fade = mapAlpha(blurred, { gain: 2, offset: -1 });
  return track(Skia.ImageFilter.MakeBlend(BlendMode.SrcIn, fade, null));
}
