/** WGS 84 degrees. */
export type Coordinates = { lat: number; lon: number };

export type LocationProvider = {
  /** Requests one fix without showing a dialog. The promise may never settle, so the caller applies a timeout. */
  getCoordinates: () => Promise<Coordinates>;
};
