export interface PermissionState {
  /** 'denied' means that the system shows no further prompt. */
  location: 'undetermined' | 'denied' | 'whileUsing' | 'always';
  /** False for approximate location, which suffices for prices but not for distances. */
  isLocationPrecise: boolean;
  areLocationServicesEnabled: boolean;
}

/** Each request prompts if the system allows it, and resolves once the app is active again. */
export interface Permissions {
  getState(): Promise<PermissionState>;
  requestWhileUsingLocation(): Promise<void>;
  requestAlwaysLocation(): Promise<void>;
  requestMotion(): Promise<void>;
  requestNotifications(): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the system-wide location switch, or the app's settings where there is no such link. */
  openLocationSettings(): Promise<void>;
}
