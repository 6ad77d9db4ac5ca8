export const location = {
  meters: '{{meters}} m',
  kilometers: '{{kilometers}} km',
  unasked: {
    title: 'Which job are you on?',
    message:
      'Your location files photos to the right job and lets the crew clock in. It is read only while the app is open.',
    action: 'Allow location',
  },
  denied: {
    title: 'Location is off for this app',
    message: 'Allow it in settings to clock in. Until then, photos go to the job you choose.',
  },
  approximate: {
    title: 'Precise location is off',
    message: "An approximate location can't tell which job you're on. Turn on precise location in settings.",
  },
  off: {
    title: "This phone's location is off",
    message:
      "Turn on location in the phone's settings to clock in. Until then, photos go to the job you choose.",
  },
  inBrowser:
    "Allow location in the browser's site settings, beside the address, to clock in. Until then, photos go to the job you choose.",
  waiting: {
    title: 'Finding your location',
    message: 'Please wait for a better fix.',
    accuracy:
      'Please wait for a better fix. It is within {{accuracy, count}} m now, and needs to be within {{needed}} m.',
    slow: 'Step outside or near a window. With no signal, this can take a minute or two.',
  },
};
