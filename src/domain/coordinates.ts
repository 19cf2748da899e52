export interface Coordinates {
  latitude: number;
  longitude: number;
}

export function roundCoordinates(coordinates: Coordinates, decimalCount: number): Coordinates {
  return {
    latitude: Number(coordinates.latitude.toFixed(decimalCount)),
    longitude: Number(coordinates.longitude.toFixed(decimalCount)),
  };
}
