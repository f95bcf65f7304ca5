export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_009;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

/** Along the surface, to within half a per cent. */
export function metresBetween(a: Position, b: Position): number {
  const eastward = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine(b.lat - a.lat) + eastward)));
}
