import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/hooks/useAction';
import { optionalLine } from '@/utils/inputs';
import { useGuardedClose } from '../useGuardedClose';
import { AreaField } from './AreaField';

interface AreaSheetProps {
  jobId: string;
  area?: string;
  onSave(area: string | null): Promise<void>;
  onClose(): void;
}

/** One tap on an earlier area sets it and closes the sheet. */
export function AreaSheet({ jobId, area = '', onSave, onClose }: AreaSheetProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(area);
  const save = useAction(async (text: string) => {
    const read = optionalLine().safeParse(text);
    if (!read.success) return;
    await onSave(read.data);
    onClose();
  });

  return (
    <Sheet title={t('photos.area.title')} onClose={useGuardedClose(typed !== area, onClose)}>
      <AreaField jobId={jobId} value={typed} onChange={setTyped} onPick={save.run} />
      <Button
        label={t(typed.trim() ? 'common.save' : 'photos.area.none')}
        variant={typed.trim() ? 'primary' : 'secondary'}
        onPress={() => save.run(typed)}
      />
    </Sheet>
  );
}
