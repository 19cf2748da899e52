export const detection = {
  /** The disclosure that Google Play requires before the prompt for background location. */
  disclosure:
    'Fuel Split uses your location to detect and measure trips, even when the app is closed or not in use.',
  needsAttention: 'Trips may be missed',
  staysOff: 'Detection stays off',
  problem: {
    locationServicesOff: 'Location is off on this phone. Turn it on so that trips can be detected.',
    permissionNeeded: 'Fuel Split needs your location to detect trips.',
    permissionDenied:
      'Fuel Split isn’t allowed to use your location. Set location access to “{{alwaysOption}}”.',
    approximateLocation: 'An approximate location can’t measure a trip. Turn on precise location.',
    alwaysDenied:
      'To detect trips while the app is closed, location access must be set to “{{alwaysOption}}”.',
    backgroundThrottled: 'Your phone has stopped detection in the background.',
    trackingFailed: 'Detection couldn’t be started.',
    storageFailed: 'Trips can’t be saved. Free up some space on your phone.',
  },
  /** The system's own name for background location access. */
  alwaysOption: { ios: 'Always', android: 'Allow all the time' },
};
