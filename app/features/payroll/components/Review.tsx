import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row, SectionTitle } from '@/components/Rows';
import { Text } from '@/components/Text';
import { hoursText, hundredthsText } from '@/domain/payroll/hours';
import type { Finding } from '@/domain/payroll/review';
import { allKinds } from '@/domain/payroll/timesheet';
import { usePayWording } from '@/features/timesheet/usePayWording';
import type { IconName } from '@/types/controls';

const MOST_SHOWN = 12;

const ICONS: Record<Finding['kind'], IconName> = {
  open: 'time-outline',
  long: 'hourglass-outline',
  gap: 'car-outline',
  unknownWorker: 'id-card-outline',
  accentedName: 'text-outline',
};

interface ReviewProps {
  findings: Finding[];
  provider: string;
  onPass(findings: Finding[]): void;
  onSetUp(): void;
}

function useFacts(finding: Finding) {
  const words = usePayWording();
  if ('person' in finding)
    return { name: finding.person.name, hours: hundredthsText(allKinds(finding.person.hundredths)) };
  const { crewName: name, jobName: job, clockIn, clockOut, timeZone } = finding.entry;
  if (finding.kind !== 'gap') {
    const hours = finding.kind === 'long' && hoursText(finding.minutes);
    return { name, job, hours, span: words.span(clockIn, clockOut, timeZone) };
  }
  const { minutes, earlier } = finding;
  return {
    name,
    job,
    minutes,
    earlierJob: earlier.jobName,
    span: words.span(earlier.clockOut ?? clockIn, clockIn, timeZone),
  };
}

function FindingCard({
  finding,
  provider,
  onPass,
  onSetUp,
}: Omit<ReviewProps, 'findings'> & { finding: Finding }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = { provider, ...useFacts(finding) };
  const say = (part: 'title' | 'detail' | 'fix' | 'pass') =>
    t(`payroll.review.${finding.kind}.${part}`, facts);
  const editor = finding.kind === 'open' ? 'MissedClockOut' : 'EntryEdit';
  const fix = () =>
    'entry' in finding ? navigation.navigate(editor, { entryId: finding.entry.id }) : onSetUp();
  const labeled = (label: string) => ({
    label,
    'aria-label': `${label}, ${facts.name}`,
    className: 'max-w-full grow',
  });

  return (
    <Card className="pt-1">
      <Row icon={ICONS[finding.kind]} tone="wait" label={say('title')} detail={say('detail')} />
      <View className="flex-row flex-wrap gap-2">
        <Button variant="secondary" {...labeled(say('pass'))} onPress={() => onPass([finding])} />
        <Button {...labeled(say('fix'))} onPress={fix} />
      </View>
    </Card>
  );
}

export function Review({ findings, ...actions }: ReviewProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('payroll.review.title', { count: findings.length })}</SectionTitle>
      {findings.slice(0, MOST_SHOWN).map((finding) => (
        <FindingCard key={finding.key} finding={finding} {...actions} />
      ))}
      {findings.length > MOST_SHOWN && (
        <Text color="muted">{t('payroll.review.more', { count: findings.length - MOST_SHOWN })}</Text>
      )}
    </>
  );
}
