export const LIMITS = {
  jobName: 80,
  line: 200,
  note: 2_000,
  reportBody: 100_000,
  reportPhotos: 500,
  pictureMegabytes: 100,
  pictureMegapixels: 210,
  entryDays: 31,
  longShiftHours: 16,
} as const;
