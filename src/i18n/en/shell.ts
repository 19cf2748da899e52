export const shell = {
  tabs: { home: 'Home', history: 'History', riders: 'Riders', settings: 'Settings' },
  attributionPrefix: 'Prices:',
  hideKeyboard: 'Hide keyboard',
  tryAgain: 'Try again',
  actionFailed: 'That didn’t work. Please try again.',
  stepper: { decrease: '{{label}}: one fewer', increase: '{{label}}: one more' },
  unsavedChanges: {
    title: 'Discard changes?',
    message: 'What you entered hasn’t been saved yet.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  databaseError: {
    title: 'Your trips can’t be opened',
    message:
      'Nothing has been changed or deleted. Check that your phone has free space and that the app is up to date, then try again. Don’t uninstall the app: that would delete your trips.',
  },
  unexpectedError: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Your saved trips are safe.',
  },
  notFound: {
    title: 'This page doesn’t exist',
    message: 'The link may be out of date.',
    goHome: 'Go to Home',
  },
};
