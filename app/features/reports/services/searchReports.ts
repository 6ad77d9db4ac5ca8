import { listJobNames, listReports, type ListedReport } from '@/database/reports';
import type { Db } from '@/database/schema';
import { REPORT_AUDIENCES, REPORT_FORMATS, REPORT_TEMPLATES } from '@/domain/records/report';
import { matchesSearch } from '@/domain/text';
import { i18n } from '@/locales/i18n';

/** Each word may name the job, its client, the template, the audience or the format. */
export async function searchReports(
  db: Db,
  jobId: string | null,
  search: string,
  limit: number,
): Promise<ListedReport[]> {
  const words = search.match(/\S+/g) ?? [];
  const jobs = words.length > 0 ? await listJobNames(db) : [];
  const meanings = words.map((word) => ({
    jobIds: jobs.filter((job) => matchesSearch(word, job.name, job.clientName)).map(({ id }) => id),
    templates: REPORT_TEMPLATES.filter((template) =>
      matchesSearch(word, i18n.t(`reportText.template.${template}`)),
    ),
    audiences: REPORT_AUDIENCES.filter((audience) =>
      matchesSearch(word, audience, i18n.t(`reportText.audience.${audience}`)),
    ),
    formats: REPORT_FORMATS.filter((format) => matchesSearch(word, format)),
  }));
  return listReports(db, jobId, meanings, limit);
}
