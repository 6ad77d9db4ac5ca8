import type { Losses } from '@/database/incoming';
import type { Problem } from '@/domain/backup/folder';
import type { Manifest } from '@/domain/backup/manifest';
import { formatters } from '@/domain/format';
import type { Language } from '@/domain/records/language';
import { i18n } from '@/locales/i18n';

export const currentFormat = () => formatters[i18n.language as Language];

export const whenText = ({ date, time }: Pick<Manifest, 'date' | 'time'>) =>
  `${currentFormat().day(date)}, ${currentFormat().clockTime(time)}`;

export const countText = ({ table, count }: Losses['counts'][number]) =>
  i18n.t(table === 'photo' ? 'common.photoCount' : `backup.count.${table}`, { count });

export const contentsText = ({ jobCount, photoCount }: Pick<Manifest, 'jobCount' | 'photoCount'>) =>
  `${countText({ table: 'job', count: jobCount })}, ${countText({ table: 'photo', count: photoCount })}`;

export const problemText = (problem: Problem) => ({
  title: i18n.t(`backup.problem.${problem}.title`),
  message: i18n.t(`backup.problem.${problem}.message`),
});
