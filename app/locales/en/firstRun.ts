export const firstRun = {
  tagline: 'Photos, crew hours and reports for every job. No account needed.',
  looking: 'Looking for a backup',
  found: 'Welcome back',
  foundLine: 'Restore your records, or start fresh. Your backups stay either way.',
  noneYet:
    'No backup found so far. After a reinstall, iCloud can take a few minutes to show one. You can also restore later, in Settings.',
  chooseLater: "Then choose a backup folder in the app's Settings.",
  haveBackup: 'I have a backup',
  otherFolder: 'Pick another folder',
  startFresh: 'Start fresh',
  companyTitle: 'Your company',
  companyLine: 'The name is all you need. You can change it later.',
  companyName: 'Company name',
  start: 'Get started',
  trouble: {
    damaged: {
      title: "Your records couldn't be opened",
      message: "They've been left just as they are. Try again, or restore from a backup.",
    },
    newer: {
      title: 'Update the app',
      message:
        "A newer version of the app saved your records, so this one can't open them. They're safe, and nothing was changed.",
    },
    otherTab: {
      title: 'The app is open in another tab',
      message: 'It works in one tab at a time. Use that one, or close it and try again.',
    },
  },
};
