/** Rounding the centre to 3 decimals moves it by up to 70 m, and geofences resolve about 150 m. */
export const GEOFENCE_RADIUS_M = 250;
