import { useTranslation } from 'react-i18next';
import { Loading } from '@/components/Loading';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/types/routes';
import { DocumentView } from './components/DocumentView';
import { ExportBar } from './components/ExportBar';
import { buildDocument } from './services/buildDocument';
import { useBuild } from './useBuild';
import { useLoadOrLeave } from './useLoadOrLeave';

export function ReportPreviewScreen({ route: { params: choice } }: ScreenProps<'ReportPreview'>) {
  const { t } = useTranslation();
  const build = useBuild(choice);
  const built = useLoadOrLeave(() => build.run((watch) => buildDocument(choice, 'pdf', watch)));
  return (
    <Screen
      title={t('reports.preview')}
      subtitle={t(`reportText.audience.${choice.audience}`)}
      scrolls={false}
      footer={<ExportBar choice={choice} build={build} />}
    >
      {built ? <DocumentView label={t('reports.previewLabel')} html={built.content} /> : <Loading />}
    </Screen>
  );
}
