import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { sharing } from '@/device/sharing';
import { REPORT_FORMATS, type ReportChoice, type ReportFormat } from '@/domain/records/report';
import { csvKindOf } from '@/domain/reports/output/csv';
import { useProGate } from '@/features/subscription/useProGate';
import { useAction } from '@/hooks/useAction';
import { REPORT_ICONS } from '../reportIcons';
import { exportReport } from '../services/exportReport';
import type { Build } from '../useBuild';
import { BuildProgress } from './BuildProgress';

interface ExportBarProps {
  choice: ReportChoice;
  build: Build;
  /** Runs first, and stops the export by answering false. */
  getReady?(): Promise<boolean>;
  /** A button beside Export. */
  children?: ReactNode;
}

export function ExportBar({ choice, build, getReady, children }: ExportBarProps) {
  const { t } = useTranslation();
  const requirePro = useProGate();
  const [isChoosing, setIsChoosing] = useState(false);

  const begin = useAction(async () => setIsChoosing(((await getReady?.()) ?? true) && (await requirePro())));

  const send = useAction(async (format: ReportFormat) => {
    setIsChoosing(false);
    const path = await build.run((watch) => exportReport(choice, format, watch));
    if (!path) return;
    showToast(t('reports.saved'));
    await sharing.share(path);
  });

  if (build.isRunning) {
    return (
      <>
        <BuildProgress progress={build.progress} />
        <Button variant="secondary" label={t('common.cancel')} onPress={build.cancel} />
      </>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {children}
      <Button icon="share-outline" label={t('reports.export')} className="grow" onPress={begin.run} />
      {isChoosing && (
        <Sheet title={t('reports.exportAs')} onClose={() => setIsChoosing(false)}>
          <View>
            {REPORT_FORMATS.map((format) => (
              <Row
                key={format}
                icon={REPORT_ICONS[format]}
                tone="accent"
                label={format.toUpperCase()}
                detail={t(`reports.format.${format === 'csv' ? csvKindOf(choice) : format}`)}
                onPress={() => send.run(format)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
