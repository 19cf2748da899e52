export const onboarding = {
  progress: '{{stepNumber}} of {{stepCount}}',
  back: 'Back',
  continue: 'Continue',
  fuelType: {
    title: 'Which fuel does your\u00a0car\u00a0take?',
    message: 'Fuel Split works out what each trip costs and splits it among everyone on board.',
    restore: 'Restore a backup',
  },
  consumption: {
    title: 'How much fuel does your car use?',
    message: 'A rough figure is enough. You can change it in Settings at any time.',
  },
  detection: {
    title: 'Let trips record themselves',
    enable: 'Turn on detection',
    decline: 'Not now, I’ll start trips myself',
    privacy: {
      title: 'Your route stays on this phone',
      message: 'Fuel prices need only your position, rounded to about 1\u00a0km.',
    },
    prompts: {
      title: 'Your phone asks next',
      message:
        'Allow location and choose “{{alwaysOption}}”. Motion and notifications are optional.',
    },
    battery: {
      title: 'GPS is off while you’re parked',
      ios: 'The app wakes up when you set out.',
      android: 'Android shows a permanent notification while detection is on.',
    },
  },
  enabled: {
    title: 'Detection is on',
    message: 'Just drive. The trip is saved a few minutes after you park.',
    finish: 'Go to Home',
  },
  blocked: {
    message: 'You can still use Fuel Split, and turn detection on later in Settings.',
    finish: 'Continue without detection',
    liveTrip: {
      title: 'Start a trip yourself',
      message: 'One tap when you set out. It needs your location only for that trip.',
    },
    manualTrip: {
      title: 'Or add it afterwards',
      message: 'Enter the distance and the price. That needs no permission.',
    },
  },
  declined: 'Start trips here, or add them afterwards. You can turn detection on in Settings.',
};
