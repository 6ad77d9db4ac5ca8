import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { MissingRecord } from '@/components/MissingRecord';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { database } from '@/database/connection';
import { deleteJobNote, type JobNoteTable } from '@/database/jobNotes';
import { findJob } from '@/database/jobs';
import type { Db } from '@/database/schema';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { confirm } from '@/store/dialogs';

interface RecordEditorProps<Typed extends FieldValues, Read> {
  title: string;
  table: JobNoteTable;
  jobId: string;
  /** Undefined for a new record. */
  id: string | undefined;
  form: UseFormReturn<Typed, unknown, Read>;
  onSave(values: Read): Promise<void>;
  /** Offers to stay for another, as on a walk-through. */
  comesInBatches?: boolean;
  children: ReactNode;
}

/** The page around a note's, punch item's or change order's fields: save, delete, and the question on leaving. */
export function RecordEditor<Typed extends FieldValues, Read>({
  title,
  table,
  jobId,
  id,
  form,
  onSave,
  comesInBatches,
  children,
}: RecordEditorProps<Typed, Read>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const job = useLiveQuery(['job'], findJob, jobId);
  const allowLeaving = useUnsavedGuard(form.formState.isDirty);

  function leave() {
    allowLeaving();
    navigation.goBack();
  }

  function startAnother() {
    showToast(t('jobNotes.saved'));
    form.reset();
  }

  const save = useAction((next: () => void) => form.handleSubmit((values) => onSave(values).then(next))());

  const remove = useAction(async (recordId: string) => {
    const question = { title: t(`jobNotes.deleteTitle.${table}`), message: t('jobNotes.deleteMessage') };
    if (!(await confirm({ tone: 'stop', icon: 'trash', ...question }, t('common.delete')))) return;
    await deleteJobNote(database(), table, recordId);
    leave();
  });

  if (job === null) return <MissingRecord record={job} />;
  const footer = (
    <>
      <Button label={t('common.save')} onPress={() => save.run(leave)} />
      {comesInBatches && !id && (
        <Button variant="plain" label={t('jobNotes.saveAndAdd')} onPress={() => save.run(startAnother)} />
      )}
    </>
  );
  return (
    <Screen title={title} subtitle={job?.name} footer={footer}>
      {children}
      {id && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => remove.run(id)}
        />
      )}
    </Screen>
  );
}

interface ExistingProps<Row> {
  id: string;
  find(db: Db, id: string): Promise<Row | null>;
  children(record: Row): ReactNode;
}

/** Holds an editor back until its record is read. */
export function Existing<Row>({ id, find, children }: ExistingProps<Row>) {
  const record = useLiveQuery([], find, id);
  return record ? children(record) : <MissingRecord record={record === null ? null : undefined} />;
}
