import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_SHADOW, CARD_SURFACE } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useCompany } from '@/context/CompanyContext';
import type { ListedReport } from '@/database/reports';
import { files } from '@/device/files';
import { sharing } from '@/device/sharing';
import { rangeOf } from '@/domain/records/report';
import { joined } from '@/domain/reports/wording';
import { useAction } from '@/hooks/useAction';
import { useFormat, useLanguage } from '@/hooks/useFormat';
import { confirm, tell } from '@/store/dialogs';
import { REPORT_ICONS } from '../reportIcons';
import { deleteReport } from '../services/reportFiles';

export function ReportCard({ report, namesJob }: { report: ListedReport; namesJob: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const { timeZone } = useCompany();
  const template = t(`reportText.template.${report.template}`);
  const dates = format.dayRange(rangeOf(report));
  const reader = report.changeOrderNumber
    ? t('reportText.change.title', { number: report.changeOrderNumber })
    : t(`reportText.audience.${report.audience}`);
  const description = joined(
    ', ',
    namesJob && report.jobName,
    template,
    reader,
    dates,
    report.format.toUpperCase(),
  );

  const share = useAction(async () => {
    if (await files.sizeOf(report.filePath)) await sharing.share(report.filePath);
    else
      await tell({
        tone: 'wait',
        title: t('reports.history.missingTitle'),
        message: t('reports.history.missingMessage'),
      });
  });

  const remove = useAction(async () => {
    const question = {
      title: t('reports.history.deleteTitle'),
      message: t('reports.history.deleteMessage'),
      details: [description],
    };
    if (await confirm({ tone: 'stop', icon: 'trash', ...question }, t('common.delete')))
      await deleteReport(report);
  });

  return (
    <View className={CARD_SURFACE} style={CARD_SHADOW}>
      <Tappable label={t('reports.history.share', { description })} className="gap-1 p-4" onPress={share.run}>
        <View className="flex-row gap-3">
          <Text variant="title" className="flex-1">
            {namesJob ? report.jobName : template}
          </Text>
          <Icon name="share-outline" color="accent" />
        </View>
        <Text variant="small">{joined(' · ', namesJob && template, dates)}</Text>
        <Text variant="small" color="muted">
          {t('reports.history.made', { when: format.dayAndTime(report.createdAt, timeZone) })}
        </Text>
        <View className="mr-10 mt-1 flex-row flex-wrap gap-2">
          <Pill tone="accent" icon={REPORT_ICONS[report.audience]} label={reader} />
          <Pill label={report.format.toUpperCase()} />
          {report.language !== language && (
            <Pill label={t('reports.languageName', { lng: report.language })} />
          )}
        </View>
      </Tappable>
      <Tappable
        label={t('reports.history.delete', { description })}
        className="absolute bottom-1 right-1 w-12 items-center justify-center"
        onPress={remove.run}
      >
        <Icon name="trash-outline" size={20} color="muted" />
      </Tappable>
    </View>
  );
}
