export const sifter = {
  intro: 'Find your work photos',
  cameraRoll: {
    intro:
      'The Sifter looks through your camera roll for photos taken at your jobs, and files copies of the ones you select.',
    start: 'Find photos',
    limited: 'The app sees only the photos you allowed.',
    choose: 'Allow more photos',
  },
  pickedFiles: {
    intro:
      'Choose photos from this device. The Sifter sorts them by the job where they were taken, and files copies of the ones you select.',
    start: 'Choose photos',
    limited: 'The app sees only the photos you chose.',
    choose: 'Choose other photos',
  },
  why: {
    title: 'Look through your photos?',
    message:
      'The Sifter reads when and where each photo was taken, to match it to a job. It does that on this phone, and never changes your camera roll.',
  },
  denied: {
    title: "The app can't see your photos",
    message:
      "In your phone's settings, allow this app to see your photos. Then come back and tap Find photos.",
  },
  range: {
    shortcuts: 'When the photos were taken',
    last30Days: 'Last 30 days',
    anyDate: 'Any date',
    dates: 'Dates',
  },
  checked: 'Looked at {{checked, count}} of {{total, count}}',
  stopped: 'Stopped after {{checked, count}} of {{total, count}} photos.',
  scanAgain: 'Look through them all',
  leftOut: {
    otherDates_one: '{{count, count}} photo is from outside these dates.',
    otherDates_other: '{{count, count}} photos are from outside these dates.',
    alreadyFiled_one: '{{count, count}} photo was already filed.',
    alreadyFiled_other: '{{count, count}} photos were already filed.',
    elsewhere_one: '{{count, count}} photo was not taken at an active job.',
    elsewhere_other: '{{count, count}} photos were not taken at an active job.',
  },
  useAnyDate: 'Include every date',
  nothingFound: 'No new work photos',
  allFiled: 'Everything found is filed',
  findMore:
    'To find more, try other dates, or check that each job is active and has its pin in the right place.',
  suggested_one: '{{count, count}} suggested photo',
  suggested_other: '{{count, count}} suggested photos',
  unmatched: {
    title: 'Unmatched',
    count_one: '{{count, count}} photo with no location',
    count_other: '{{count, count}} photos with no location',
    fileUnder: 'File under',
    pickerTitle: 'Job for unmatched photos',
  },
  tickToFile: 'Select photos to file',
  file_one: 'File {{count, count}} photo',
  file_other: 'File {{count, count}} photos',
  filing: 'Filing: {{done, count}} of {{total, count}} done',
  filed_one: '{{count, count}} photo filed',
  filed_other: '{{count, count}} photos filed',
  notFiled_one: "{{count, count}} photo couldn't be filed",
  notFiled_other: "{{count, count}} photos couldn't be filed",
  andMore: 'And {{more, count}} more.',
  problem: {
    unreadable: "{{name}} can't be read as a picture on this device.",
    tooLarge: '{{name}} is over the limit of {{pictureMegabytes}} MB or {{pictureMegapixels}} megapixels.',
    unavailable: "{{name}} couldn't be opened. If it's kept in the cloud, try again when you're online.",
  },
};
