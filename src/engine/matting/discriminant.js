import {
  getAdjugate,
  getDotProduct,
  multiplyByMatrix,
  scaleVector,
  subtractVectors,
} from './colorAlgebra.js';
import { getLuma } from './pixelColors.js';

// In squared 8-bit levels: the regularization of the scatter matrix, and the noise of any pixel.
const RIDGE_VARIANCE = 14;
const NOISE_VARIANCE = 1;

// JPEG blurs chroma across an edge. This share of the squared chroma contrast counts as noise.
const CHROMA_ERROR = 0.01;

function getScatter(first, second, contrast) {
  const luma = getLuma(contrast.red, contrast.green, contrast.blue);
  const { red, green, blue } = subtractVectors(contrast, { red: luma, green: luma, blue: luma });
  return {
    redRed: first.redRed + second.redRed + CHROMA_ERROR * red * red + RIDGE_VARIANCE,
    redGreen: first.redGreen + second.redGreen + CHROMA_ERROR * red * green,
    redBlue: first.redBlue + second.redBlue + CHROMA_ERROR * red * blue,
    greenGreen:
      first.greenGreen + second.greenGreen + CHROMA_ERROR * green * green + RIDGE_VARIANCE,
    greenBlue: first.greenBlue + second.greenBlue + CHROMA_ERROR * green * blue,
    blueBlue: first.blueBlue + second.blueBlue + CHROMA_ERROR * blue * blue + RIDGE_VARIANCE,
  };
}

function getDeviation({ covariance }, weights) {
  const variance = getDotProduct(weights, multiplyByMatrix(covariance, weights));
  return Math.sqrt(variance + NOISE_VARIANCE * getDotProduct(weights, weights));
}

/**
 * Fits alpha = weights · color + bias to two Gaussians by linear discriminant analysis (Fisher,
 * 1936): 0 at the background's mean, 1 at the foreground's, and least sensitive to the shading and
 * texture of either. The deviations are those of alpha within each side. Returns null if the means
 * are less than one level apart.
 */
export function fitDiscriminant(foreground, background) {
  const contrast = subtractVectors(foreground.mean, background.mean);
  const meanDistance = Math.sqrt(getDotProduct(contrast, contrast));
  if (meanDistance < 1) return null;
  const scatter = getScatter(foreground.covariance, background.covariance, contrast);
  const direction = multiplyByMatrix(getAdjugate(scatter), contrast);
  const weights = scaleVector(direction, 1 / getDotProduct(direction, contrast));
  return {
    weights,
    bias: -getDotProduct(weights, background.mean),
    meanDistance,
    foregroundDeviation: getDeviation(foreground, weights),
    backgroundDeviation: getDeviation(background, weights),
  };
}
