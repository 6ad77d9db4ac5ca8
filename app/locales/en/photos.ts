export const photos = {
  reachesReports: 'Can appear in reports.',
  area: { label: 'Area', example: 'Kitchen, north slope…' },
  missing: {
    title: "This picture can't be opened",
    message: 'Its file is missing or damaged. A backup may still have it.',
  },
};
