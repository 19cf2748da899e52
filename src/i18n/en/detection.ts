export const detection = {
  /** The disclosure that Google Play requires before the prompt for background location. */
  disclosure:
    'Fuel Split uses your location to detect and measure drives, even when the app is closed or not in use.',
  needsAttention: 'Drives may be missed',
  staysOff: 'Detection stays off',
  problem: {
    locationServicesOff:
      'Location is switched off on this phone. Switch it on so that drives can be detected.',
    permissionNeeded: 'Fuel Split needs your location to detect drives.',
    permissionDenied:
      'Fuel Split isn’t allowed to use your location. Set location access to “{{alwaysOption}}”.',
    approximateLocation: 'An approximate location can’t measure a drive. Turn on precise location.',
    alwaysDenied:
      'To notice a drive while the app is closed, location access must be set to “{{alwaysOption}}”.',
    backgroundThrottled: 'Your phone has stopped detection in the background.',
    trackingFailed: 'Detection couldn’t be started.',
    storageFailed: 'Drives can’t be saved. Free up some space on your phone.',
  },
  /** The system's own name for background location access. */
  alwaysOption: { ios: 'Always', android: 'Allow all the time' },
};
