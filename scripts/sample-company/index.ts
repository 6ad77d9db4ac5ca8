import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { aCompany, aPhoto } from '@test/records';
import { addDays, latestWeekday, type Day } from '@/domain/calendar';
import type { Language } from '@/domain/records/language';
import { DEFAULT_RULES, type PayRules } from '@/domain/records/pay';
import { AREAS, fixNear, sampleJobs } from './jobs';
import { sampleNotes } from './notes';
import { logo } from './scenes/logo';
import { particulars, SHOTS } from './shots';
import { sampleTime } from './time';
import { timelineOf, type Timeline } from './timeline';

const LOGO_PATH = 'logos/alder-creek.png';
const MONDAY = 1;

function takePhotos(timeline: Timeline) {
  const { at, say } = timeline;
  return Promise.all(
    SHOTS.map(async ([id, jobId, workday, time, category, area, svg, note], index) => {
      const { data: bytes, info } = await sharp(Buffer.from(svg))
        .jpeg()
        .toBuffer({ resolveWithObject: true });
      const photo = aPhoto({
        id,
        jobId,
        takenAt: at(workday, time),
        ...fixNear(jobId, index),
        category,
        area: say(AREAS[area]),
        note: note ? say(note) : '',
        width: info.width,
        height: info.height,
        sha256: createHash('sha256').update(bytes).digest('hex'),
        sizeBytes: info.size,
        ...particulars(timeline)[id],
      });
      return { photo, bytes };
    }),
  );
}

/** An invented company's last two weeks, ending on the last weekday before `today`. The first job is the main one. */
export async function sampleCompany(today: Day, language: Language = 'en') {
  const timeline = timelineOf(today, language);
  const photos = await takePhotos(timeline);
  const files: Record<string, Buffer> = {
    [LOGO_PATH]: await sharp(Buffer.from(logo)).png().toBuffer(),
    ...Object.fromEntries(photos.map(({ photo, bytes }) => [photo.filePath, bytes])),
  };
  // The period began last week, so that the Timesheet has hours in it even on a Monday.
  const payRules: PayRules = {
    ...DEFAULT_RULES,
    payPeriod: 'biweekly',
    payPeriodAnchor: addDays(latestWeekday(today, MONDAY), -7),
  };
  const records = {
    company: aCompany({
      name: 'Alder Creek Remodeling & Roofing',
      logoPath: LOGO_PATH,
      contactLine: '(405) 555-0142 · office@aldercreek.example',
      licenseLine: timeline.say(['License 80004417', 'Licencia 80004417']),
      createdAt: timeline.setUpAt,
    }),
    payRules: [payRules],
    job: sampleJobs(timeline),
    ...sampleTime(timeline),
    photo: photos.map(({ photo }) => photo),
    ...sampleNotes(timeline),
  };
  return { records, files };
}
