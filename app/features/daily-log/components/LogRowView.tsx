import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Rows';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { PhotoThumbnail } from '@/features/photos/components/PhotoThumbnail';
import { useFormat } from '@/hooks/useFormat';
import type { LogRow } from '../services/loadLog';

/** One line of a job's card: its name, or one of its records. */
export function LogRowView({ row }: { row: LogRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { jobId, jobName } = row;

  switch (row.kind) {
    case 'photos':
      return (
        <View className="gap-2 py-3">
          <View className="flex-row gap-2">
            {row.photos.map((photo) => (
              <Tappable
                key={photo.id}
                label={t('dailyLog.photo', {
                  category: t(`common.category.${photo.category}`),
                  time: format.time(photo.takenAt, photo.timeZone),
                })}
                onPress={() => navigation.navigate('PhotoDetail', { photoId: photo.id })}
                className="h-[72px] max-w-[25%] flex-1 overflow-hidden rounded-lg"
              >
                <PhotoThumbnail photo={photo} />
              </Tappable>
            ))}
          </View>
          <Text variant="small" color="muted">
            {t('common.photoCount', { count: row.total })}
          </Text>
        </View>
      );
    case 'note': {
      const { id: noteId, kind, area, text } = row.note;
      return (
        <Row
          icon={kind === 'private' ? 'lock-closed-outline' : 'create-outline'}
          label={text}
          detail={[t(`jobNotes.kind.${kind}`), area].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('NoteEdit', { jobId, noteId })}
        />
      );
    }
    case 'entry': {
      const { id: entryId, crewName, clockIn, clockOut, timeZone } = row.entry;
      const end = clockOut === null ? t('dailyLog.stillOn') : format.time(clockOut, timeZone);
      return (
        <Row
          icon="time-outline"
          label={crewName}
          detail={`${format.time(clockIn, timeZone)} – ${end}`}
          onPress={() => navigation.navigate('Timesheet', { entryId })}
        />
      );
    }
    default:
      return (
        <Tappable
          label={jobName}
          onPress={() => navigation.navigate('JobDetail', { jobId, screen: 'JobPhotos' })}
          className="flex-row items-center gap-3 py-3"
        >
          <Text variant="title" color="accent" className="flex-1">
            {jobName}
          </Text>
          <Icon name="chevron-forward" size={20} color="accent" />
        </Tappable>
      );
  }
}
