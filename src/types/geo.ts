export interface LatLon {
  lat: number;
  lon: number;
}

export type Bbox = [
  minLon: number,
  minLat: number,
  maxLon: number,
  maxLat: number,
];

/** One 3 m cell of the global grid. */
export interface Square {
  row: number;
  column: number;
}
