import { useTranslation } from 'react-i18next';
import { useCompany } from '@/context/CompanyContext';
import { updateCompany } from '@/database/company';
import { database } from '@/database/connection';
import { phoneTimeZone } from '@/device/phoneSettings';
import { ChoiceRow } from './ChoiceRow';

const NAMED_ZONES = [
  ['America/New_York', 'eastern'],
  ['America/Chicago', 'central'],
  ['America/Denver', 'mountain'],
  ['America/Phoenix', 'arizona'],
  ['America/Los_Angeles', 'pacific'],
  ['America/Anchorage', 'alaska'],
  ['Pacific/Honolulu', 'hawaii'],
  ['America/Puerto_Rico', 'puertoRico'],
  ['America/Vancouver', 'britishColumbia'],
  ['America/Edmonton', 'alberta'],
  ['America/Regina', 'saskatchewan'],
  ['America/Halifax', 'atlantic'],
  ['America/St_Johns', 'newfoundland'],
] as const;

export function TimeZoneRow() {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const named = NAMED_ZONES.map(([value, name]) => ({ value, label: t(`settings.timeZone.names.${name}`) }));
  const others = [...new Set([timeZone, phoneTimeZone()])]
    .filter((zone) => !named.some(({ value }) => value === zone))
    .map((value) => ({ value, label: value.replace(/.*\//, '').replaceAll('_', ' ') }));

  return (
    <ChoiceRow
      icon="globe-outline"
      label={t('settings.timeZone.label')}
      about={t('settings.timeZone.about')}
      options={[...others, ...named]}
      value={timeZone}
      onChange={(zone) => updateCompany(database(), { timeZone: zone })}
    />
  );
}
