import { sumValues } from './numeric.js';

/** Returns twice the signed area of the triangle of three points. */
export function getCrossProduct(origin, first, second) {
  return (
    (first.x - origin.x) * (second.y - origin.y) - (first.y - origin.y) * (second.x - origin.x)
  );
}

/** Returns the fraction of a polygon's convex hull that lies outside the polygon. */
export function getConcavity(polygon) {
  const hullArea = getPolygonArea(getConvexHull(polygon));
  return hullArea > 0 ? Math.max(0, 1 - getPolygonArea(polygon) / hullArea) : 0;
}

export function getPolygonArea(polygon) {
  const getFanArea = (index) => getCrossProduct(polygon[0], polygon[index], polygon[index + 1]) / 2;
  return Math.abs(sumValues(polygon.length - 1, getFanArea));
}

/** Andrew's monotone chain. */
export function getConvexHull(points) {
  const sorted = [...points].sort((first, second) => first.x - second.x || first.y - second.y);
  return [...getHalfHull(sorted), ...getHalfHull([...sorted].reverse())];
}

function getHalfHull(sortedPoints) {
  const chain = [];
  for (const point of sortedPoints) {
    while (
      chain.length > 1 &&
      getCrossProduct(chain[chain.length - 2], chain[chain.length - 1], point) <= 0
    ) {
      chain.pop();
    }
    chain.push(point);
  }
  return chain;
}
