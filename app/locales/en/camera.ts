export const camera = {
  shutter: 'Take photo',
  switch: 'Switch',
  switchJob: 'Switch job',
  why: { fence: "You're inside its fence", hand: 'You picked it', lastUsed: 'Last used' },
  away: '{{distance}} away',
  locating: 'finding your location',
  locatingWithin: 'finding your location (±{{accuracy}})',
  useLocation: 'File photos by location',
  flash: { off: 'Flash off', auto: 'Flash auto', on: 'Flash on', autoCaption: 'Auto' },
  saving: 'Saving photo {{count, count}}',
  saved_one: '{{count}} photo saved',
  saved_other: '{{count, count}} photos saved',
  openLast: 'Open the last photo',
  noteOnLast: 'Note on the last photo',
  offer: {
    move_one: 'Move {{count}} earlier photo to {{job}}',
    move_other: 'Move {{count, count}} earlier photos to {{job}}',
    leave_one: 'Leave it where it is',
    leave_other: 'Leave them where they are',
  },
  newJob: {
    here: 'New job here',
    hint: 'The name appears in reports. The job gets a {{radius}} m fence around this spot.',
    takeShots_one: 'Move the photo just taken to it',
    takeShots_other: 'Move the {{count, count}} photos just taken to it',
    create: 'Create job',
  },
  noJob: {
    title: 'Photos need a job to go to',
    owner: 'Add one, and every photo taken there files itself.',
    crew: 'Ask the foreman to add this job.',
  },
  unasked: {
    title: 'Take photos of the work',
    message: 'Each one is filed to its job with the time and place, and stays out of your camera roll.',
    action: 'Allow camera',
  },
  denied: {
    title: 'The camera is off for this app',
    message: 'Allow it in settings to take photos.',
    inBrowser: "Allow it in the browser's site settings, beside the address, to take photos.",
  },
  broken: {
    title: "The camera couldn't start",
    message: 'Close any other app that is using it, then try again.',
  },
  failed: {
    title: "A photo wasn't taken",
    message: 'Please take it again. The ones already saved are safe.',
  },
  noSpace: {
    title: 'No space for that photo',
    message: 'Free up some space on this phone, then take it again. The ones already saved are safe.',
  },
  waitingForSpace_one: '{{count}} photo is waiting. Free up some space, and it will file itself.',
  waitingForSpace_other:
    '{{count, count}} photos are waiting. Free up some space, and they will file themselves.',
  waitingInMemory_one: '{{count}} photo is waiting to be saved. Free up some space without closing this app.',
  waitingInMemory_other:
    '{{count, count}} photos are waiting to be saved. Free up some space without closing this app.',
};
