import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { findDaysWithTime } from '@/database/entryDays';
import type { Db } from '@/database/schema';
import { sumOf } from '@/domain/collections';
import { hundredthsOf } from '@/domain/payroll/hours';
import { workedByPerson } from '@/domain/payroll/workedTime';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { TIME_TABLES } from '../services/periods';
import { listWorkedTime } from '../services/workedTime';
import { usePayWording } from '../usePayWording';

async function loadJobTotals(db: Db, jobId: string) {
  const days = await findDaysWithTime(db, { jobId });
  return days ? workedByPerson(await listWorkedTime(db, days, jobId)) : [];
}

/** Everyone's hours on a job, over all pay periods. */
export function JobTotalSheet({ jobId, onClose }: { jobId: string; onClose(): void }) {
  const { t } = useTranslation();
  const words = usePayWording();
  const people = useLiveQuery(TIME_TABLES, loadJobTotals, jobId);
  if (!people) return null;

  return (
    <Sheet title={t('timesheet.job.total')} onClose={onClose}>
      <Text variant="display">
        {words.hours(sumOf(people, ({ workedMinutes }) => hundredthsOf(workedMinutes)))}
      </Text>
      <View>
        {people.map(({ crewId, name, workedMinutes }) => (
          <Row key={crewId} label={name}>
            <Text variant="strong">{words.hours(hundredthsOf(workedMinutes))}</Text>
          </Row>
        ))}
      </View>
    </Sheet>
  );
}
