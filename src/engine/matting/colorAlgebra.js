// A vector is `{ red, green, blue }`. A symmetric 3×3 matrix is
// `{ redRed, redGreen, redBlue, greenGreen, greenBlue, blueBlue }`.

export function subtractVectors(first, second) {
  return {
    red: first.red - second.red,
    green: first.green - second.green,
    blue: first.blue - second.blue,
  };
}

export function scaleVector({ red, green, blue }, factor) {
  return { red: red * factor, green: green * factor, blue: blue * factor };
}

export function getDotProduct(first, second) {
  return first.red * second.red + first.green * second.green + first.blue * second.blue;
}

export function multiplyByMatrix(matrix, { red, green, blue }) {
  return {
    red: matrix.redRed * red + matrix.redGreen * green + matrix.redBlue * blue,
    green: matrix.redGreen * red + matrix.greenGreen * green + matrix.greenBlue * blue,
    blue: matrix.redBlue * red + matrix.greenBlue * green + matrix.blueBlue * blue,
  };
}

/** Returns the inverse of a symmetric matrix times its determinant. */
export function getAdjugate({ redRed, redGreen, redBlue, greenGreen, greenBlue, blueBlue }) {
  return {
    redRed: greenGreen * blueBlue - greenBlue * greenBlue,
    redGreen: redBlue * greenBlue - redGreen * blueBlue,
    redBlue: redGreen * greenBlue - redBlue * greenGreen,
    greenGreen: redRed * blueBlue - redBlue * redBlue,
    greenBlue: redGreen * redBlue - redRed * greenBlue,
    blueBlue: redRed * greenGreen - redGreen * redGreen,
  };
}
