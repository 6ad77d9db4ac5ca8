import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { FormField } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { useCompany } from '@/context/CompanyContext';
import { useAction } from '@/hooks/useAction';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import type { ScreenProps } from '@/types/routes';
import { optionalLine, requiredLine } from '@/utils/inputs';
import { LogoField } from './components/LogoField';
import { saveCompany } from './services/saveCompany';

const companyForm = z.object({
  name: requiredLine(),
  logoPath: z.nullable(z.string()),
  contactLine: optionalLine(),
  licenseLine: optionalLine(),
});

export function CompanyEditScreen({ navigation }: ScreenProps<'CompanyEdit'>) {
  const { t } = useTranslation();
  const { name, logoPath, contactLine, licenseLine } = useCompany();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(companyForm),
    defaultValues: { name, logoPath, contactLine: contactLine ?? '', licenseLine: licenseLine ?? '' },
  });
  const { field: logo } = useController({ control, name: 'logoPath' });
  const allowLeaving = useUnsavedGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async (details) => {
      await saveCompany(details);
      allowLeaving();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t('settings.company.title')}
      footer={<Button label={t('common.save')} onPress={save.run} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('settings.company.name')}
        hint={t('settings.company.nameHint')}
        autoCapitalize="words"
      />
      <LogoField logoPath={logo.value} onChange={logo.onChange} />
      <FormField
        control={control}
        name="contactLine"
        label={t('settings.company.contact')}
        hint={t('settings.company.contactHint')}
        placeholder={t('common.optional')}
      />
      <FormField
        control={control}
        name="licenseLine"
        label={t('settings.company.license')}
        hint={t('settings.company.licenseHint')}
        placeholder={t('common.optional')}
      />
    </Screen>
  );
}
