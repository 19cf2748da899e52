export const activeTrip = {
  minimize: 'Minimise',
  stop: 'Stop',
  status: {
    recording: 'Recording',
    detected: 'Recording detected drive',
    waitingForGps: 'Waiting for GPS',
    signalLost: 'GPS signal lost',
    notRecording: 'Not recording',
  },
  signalHint: {
    waitingForGps: 'Counting starts once your position is found.',
    signalLost: 'The gap is added when the signal returns.',
  },
  eachPays: 'Each person pays',
  costSoFar: 'Fuel so far',
  totalSoFar: 'total so far',
  fuelUsed: '{{litres}} litres used',
  priceNeeded: 'Your distance is being counted. Add the fuel price to see the cost.',
  enterPrice: 'Enter price',
  distance: 'Distance',
  time: 'Time',
  unit: { minutes: 'min', hours: 'h' },
  priceBasis: '{{fuel}} at {{price}} per litre · {{consumption}}',
  discarded: { live: 'Trip discarded', auto: 'That drive was too short to save' },
  noDistance: {
    title: 'No distance recorded',
    message: 'This trip is still at 0 km. If you did drive, you can enter the distance yourself.',
    enter: 'Enter distance',
    discard: 'Discard trip',
    keepRecording: 'Keep recording',
  },
  distanceForm: {
    title: 'How far did you drive?',
    hint: 'The trip ends with this distance. Its riders and price stay as they are.',
    save: 'Save trip',
  },
  startBlocked: { title: 'Can’t record this trip yet', addManually: 'Add trip manually' },
  problem: {
    locationServicesOff:
      'Location is switched off on this phone. Switch it on to measure the distance.',
    permissionNeeded: 'Fuel Split needs your location to measure the distance.',
    permissionDenied:
      'Fuel Split isn’t allowed to use your location. Allow it to measure the distance.',
    approximateLocation:
      'An approximate location can’t measure distance. Turn on precise location.',
    alwaysDenied: 'Detected drives need location access set to “Always”.',
    backgroundThrottled: 'Your phone has stopped recording in the background.',
    trackingFailed: 'GPS couldn’t be started.',
    storageFailed: 'The trip can’t be saved. Free up some space on your phone.',
  },
  fix: { openSettings: 'Open settings', requestPermission: 'Allow location', retry: 'Try again' },
};
