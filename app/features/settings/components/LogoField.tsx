import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Labeled } from '@/components/Field';
import { pickLogo } from '@/device/logoPicker';
import { LIMITS } from '@/domain/limits';
import { useAction } from '@/hooks/useAction';
import { useFileUri } from '@/hooks/useFileUri';
import { tell } from '@/store/dialogs';
import { storeLogo } from '../services/saveCompany';

interface LogoFieldProps {
  logoPath: string | null;
  onChange(logoPath: string | null): void;
}

export function LogoField({ logoPath, onChange }: LogoFieldProps) {
  const { t } = useTranslation();
  const uri = useFileUri(logoPath);

  const choose = useAction(async () => {
    const picked = await pickLogo();
    if (!picked) return;
    const stored = await storeLogo(picked);
    if (stored.ok) onChange(stored.value);
    else
      await tell({
        tone: 'wait',
        title: t('settings.logo.refused'),
        message: t(`settings.logo.${stored.refusal.kind}`, LIMITS),
      });
  });

  return (
    <Labeled label={t('settings.logo.label')} hint={t('settings.logo.hint')}>
      <View className="flex-row items-center gap-3">
        {uri ? (
          <View className="rounded-xl border border-hairline bg-white p-1">
            <Image
              source={{ uri }}
              alt={t('settings.logo.current')}
              aria-label={t('settings.logo.current')}
              resizeMode="contain"
              className="h-14 w-14"
            />
          </View>
        ) : null}
        <Button
          variant="secondary"
          icon="image-outline"
          className="flex-1"
          label={t(logoPath ? 'settings.logo.change' : 'settings.logo.add')}
          busy={choose.busy}
          onPress={choose.run}
        />
        {logoPath ? (
          <IconButton icon="trash-outline" label={t('settings.logo.remove')} onPress={() => onChange(null)} />
        ) : null}
      </View>
    </Labeled>
  );
}
