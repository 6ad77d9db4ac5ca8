export const dailyLog = {
  title: 'Daily Log',
  empty: 'Nothing logged yet',
  emptyHint: 'Photos, time entries and notes show up here, day by day.',
  addNote: 'Add note',
  photo: '{{category}} photo, {{time}}',
  stillOn: 'still on the clock',
};
