import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { Row, RowGroup, SectionTitle } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { useBackupRun } from './backupStatus';
import { BackUpButton } from './components/BackUpButton';
import { BackupSummary } from './components/BackupSummary';
import { PlaceRow } from './components/PlaceRow';
import { ProblemNotice } from './components/ProblemNotice';
import { RestorePointList } from './components/RestorePointList';
import { WorkCard } from './components/WorkCard';
import { useBackupScreen } from './useBackupScreen';
import { contentsText, whenText } from './wording';

export function BackupScreen() {
  const { t } = useTranslation();
  const { found, setAside, picked, work, ...actions } = useBackupScreen();
  const problemShown = useBackupRun(({ problem }) => problem);
  const place = found?.place;

  if (work) {
    return (
      <Screen title={t('backup.title')}>
        <WorkCard kind={work.kind} progress={work.progress} onCancel={work.cancel} />
      </Screen>
    );
  }

  return (
    <Screen title={t('backup.title')} footer={<BackUpButton />}>
      <RowGroup>
        <BackupSummary />
        {found && <PlaceRow place={found.place} />}
      </RowGroup>

      {setAside.length > 0 && (
        <RowGroup title={t('backup.undo.title')}>
          {setAside.map((entry) => (
            <Row
              key={entry.id}
              icon="arrow-undo-outline"
              tone="accent"
              label={t('backup.undo.label')}
              detail={t('backup.undo.detail', { date: whenText(entry), contents: contentsText(entry) })}
              onPress={() => actions.undo(entry)}
            />
          ))}
        </RowGroup>
      )}

      <View className="gap-2">
        <SectionTitle>{t('backup.points.title')}</SectionTitle>
        {!found && <Loading />}
        {found?.problem && found.problem !== problemShown && (
          <ProblemNotice problem={found.problem} onRetry={place ? actions.lookAgain : undefined} />
        )}
        {found?.installs.length === 0 && (
          <Notice
            tone="neutral"
            message={t(place && found.problem ? 'backup.points.unknown' : 'backup.points.none')}
          />
        )}
        {found && place && (
          <RestorePointList
            installs={found.installs}
            onRestore={(point) => actions.restore(place, point)}
            onDelete={(points) => actions.remove(place, points)}
          />
        )}
      </View>

      <RowGroup title={t('backup.move.title')}>
        <Row
          icon="exit-outline"
          label={t('backup.move.write')}
          detail={t('backup.move.writeDetail')}
          onPress={actions.copy}
        />
        <Row
          icon="enter-outline"
          label={t('backup.move.read')}
          detail={t('backup.move.readDetail')}
          onPress={actions.pick}
        />
      </RowGroup>

      {picked && (
        <Sheet title={t('backup.move.picked')} onClose={actions.closePicked}>
          {picked.problem && <ProblemNotice problem={picked.problem} />}
          <RestorePointList
            installs={picked.installs}
            onRestore={(point) => actions.restore(picked.place, point)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
