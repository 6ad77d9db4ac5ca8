import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Row, RowGroup } from '@/components/Rows';
import { Text } from '@/components/Text';
import type { InstallPoints, RestorePoint } from '@/domain/backup/reader';
import { sizeText } from '@/domain/backup/sizeText';
import { useBackupStatus } from '../backupStatus';
import { contentsText, whenText } from '../wording';

interface RestorePointListProps {
  installs: InstallPoints[];
  /** Makes the latest point the main action. */
  urgesLatest?: boolean;
  onRestore(point: RestorePoint): void;
  /** Offered for every install but this one. */
  onDelete?(points: InstallPoints): void;
}

/** A card for each install, this one first. */
export function RestorePointList({ installs, urgesLatest, onRestore, onDelete }: RestorePointListProps) {
  const { t } = useTranslation();
  const own = useBackupStatus(({ last }) => last?.install);
  const isOwn = ([{ install }]: InstallPoints) => install === own;

  return [...installs.filter(isOwn), ...installs.filter((points) => !isOwn(points))].map((points) => {
    const [{ install, company, folderBytes }] = points;
    const source = t(isOwn(points) ? 'backup.points.own' : 'backup.points.other');
    return (
      <RowGroup key={install}>
        <View className="flex-row items-center gap-3 py-3">
          <View className="flex-1">
            <Text variant="strong">{company}</Text>
            <Text variant="small" color="muted">
              {[source, sizeText(folderBytes)].join(' · ')}
            </Text>
          </View>
          {onDelete && !isOwn(points) && (
            <IconButton
              icon="trash-outline"
              variant="danger"
              label={t('backup.points.delete')}
              onPress={() => onDelete(points)}
            />
          )}
        </View>
        {points.map((point) => (
          <Row key={point.number} label={whenText(point)} detail={contentsText(point)}>
            <Button
              variant={urgesLatest && point === installs[0]?.[0] ? 'primary' : 'secondary'}
              label={t('backup.points.restore')}
              aria-label={t('backup.points.restoreOne', { date: whenText(point) })}
              onPress={() => onRestore(point)}
            />
          </Row>
        ))}
      </RowGroup>
    );
  });
}
