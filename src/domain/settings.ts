export const SEARCH_RADII_KM = [5, 10, 25] as const;
export type SearchRadiusKm = (typeof SEARCH_RADII_KM)[number];

export interface Settings {
  /** The driver's choice. Detection runs only while the permissions allow it as well. */
  autoDetect: boolean;
  radiusKm: SearchRadiusKm;
  onboardingDone: boolean;
  lastExportAtMs: number | null;
}

export const DEFAULT_SETTINGS: Settings = {
  autoDetect: false,
  radiusKm: 10,
  onboardingDone: false,
  lastExportAtMs: null,
};
