import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/Field';
import { JobPickerSheet } from '@/components/JobPickerSheet';
import type { Job } from '@/domain/records/job';

interface JobFieldProps {
  job: Pick<Job, 'id' | 'name'> | null | undefined;
  hint?: string;
  onChange(job: Job): void;
}

export function JobField({ job, hint, onChange }: JobFieldProps) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField
        label={t('timesheet.edit.job')}
        value={job?.name ?? t('jobs.choose')}
        hint={hint}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <JobPickerSheet
          includeArchived
          selectedJobId={job?.id}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
