import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';
import { Screen } from './Screen';

/** Stands in for a screen whose record is still loading (undefined) or is gone (null). */
export function MissingRecord({ record }: { record: null | undefined }) {
  const { t } = useTranslation();
  if (record === undefined) return <Loading />;
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="help-outline" tone="neutral" title={t('common.gone')} />
    </Screen>
  );
}
