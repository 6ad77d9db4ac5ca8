import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { FormField } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { createCompany } from '@/database/company';
import { inTransaction } from '@/database/connection';
import { phoneTimeZone } from '@/device/phoneSettings';
import { useAction } from '@/hooks/useAction';
import { requiredLine } from '@/utils/inputs';

const companyForm = z.object({ name: requiredLine() });

export function FirstRunScreen() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(companyForm),
    defaultValues: { name: '' },
  });
  const start = useAction(
    handleSubmit(({ name }) =>
      inTransaction((db) =>
        createCompany(db, {
          name,
          logoPath: null,
          timeZone: phoneTimeZone(),
          contactLine: null,
          licenseLine: null,
          createdAt: Date.now(),
        }),
      ),
    ),
  );
  return (
    <Screen
      title={t('common.appName')}
      left={null}
      footer={<Button label={t('firstRun.start')} onPress={start.run} />}
    >
      <FormField control={control} name="name" label={t('firstRun.companyName')} />
    </Screen>
  );
}
