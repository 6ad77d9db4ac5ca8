import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormField } from '@/components/Field';
import { createCompany } from '@/database/company';
import { inTransaction } from '@/database/connection';
import { phoneTimeZone } from '@/device/phoneSettings';
import { system } from '@/device/system';
import { LogoField } from '@/features/settings/components/LogoField';
import { useAction } from '@/hooks/useAction';
import { requiredLine } from '@/utils/inputs';
import { WelcomePage } from './WelcomePage';

const companyForm = z.object({ name: requiredLine() });

interface CompanySetupProps {
  /** It stays mounted while hidden, so that going back loses nothing typed. */
  shown: boolean;
  onBack(): void;
}

export function CompanySetup({ shown, onBack }: CompanySetupProps) {
  const { t } = useTranslation();
  const [logoPath, setLogoPath] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(companyForm),
    defaultValues: { name: '' },
  });
  const start = useAction(
    handleSubmit(({ name }) =>
      inTransaction((db) =>
        createCompany(db, {
          name,
          logoPath,
          timeZone: phoneTimeZone(),
          contactLine: null,
          licenseLine: null,
          createdAt: Date.now(),
        }),
      ),
    ),
  );
  useEffect(() => (shown ? system.interceptBack(onBack) : undefined), [shown, onBack]);

  if (!shown) return null;
  const footer = (
    <>
      <Button label={t('firstRun.start')} busy={start.busy} onPress={start.run} />
      <Button variant="plain" label={t('common.back')} onPress={onBack} />
    </>
  );
  return (
    <WelcomePage
      compact
      title={t('firstRun.companyTitle')}
      message={t('firstRun.companyLine')}
      footer={footer}
    >
      <Card className="gap-4">
        <FormField
          control={control}
          name="name"
          label={t('firstRun.companyName')}
          autoCapitalize="words"
          autoComplete="organization"
          returnKeyType="done"
        />
        <LogoField logoPath={logoPath} onChange={setLogoPath} />
      </Card>
    </WelcomePage>
  );
}
