import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CARD_SHADOW, CARD_SURFACE } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { CheckMark } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useCompany } from '@/context/CompanyContext';
import { listPunchItems } from '@/database/jobNotes';
import { listPhotosWithIds } from '@/database/reportSources';
import type { Db } from '@/database/schema';
import { dayOf } from '@/domain/timeZone';
import { useFormat } from '@/hooks/useFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { showFailure } from '@/store/dialogs';
import type { ScreenProps } from '@/types/routes';
import { PhotoTile } from './components/PhotoTile';
import { savePunchItem } from './services/saveJobNotes';

async function listWithPhotos(db: Db, jobId: string) {
  const items = await listPunchItems(db, jobId);
  const photos = await listPhotosWithIds(
    db,
    jobId,
    items.flatMap(({ photoId }) => photoId ?? []),
  );
  return items.map((item) => ({ item, photo: photos.find(({ id }) => id === item.photoId) }));
}

type Entry = Awaited<ReturnType<typeof listWithPhotos>>[number];

export function PunchListScreen({ route, navigation }: ScreenProps<'PunchList'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useCompany();
  const { jobId } = route.params;
  const entries = useLiveQuery(['punchItem', 'photo'], listWithPhotos, jobId);
  // Today's ticks stay where they are, so that no row moves out from under a thumb.
  const isPast = ({ item: { doneAt } }: Entry) =>
    Number(doneAt !== null && dayOf(doneAt, timeZone) !== today);

  function renderEntry({ item, photo }: Entry) {
    const day = format.day(dayOf(item.doneAt ?? item.createdAt, timeZone));
    return (
      <View className={`${CARD_SURFACE} flex-row`} style={CARD_SHADOW}>
        <Tappable
          role="checkbox"
          aria-checked={item.done}
          label={item.text}
          className="w-14 items-center justify-center"
          onPress={() => savePunchItem(item, item.done ? null : today).catch(showFailure)}
        >
          <CheckMark checked={item.done} />
        </Tappable>
        <Tappable
          label={t('common.labeledValue', { label: t('jobNotes.punch.edit'), value: item.text })}
          className="flex-1 flex-row items-center gap-3 py-3 pr-3"
          onPress={() => navigation.navigate('PunchItemEdit', { jobId, itemId: item.id })}
        >
          <View className="flex-1">
            <Text numberOfLines={4} color={item.done ? 'muted' : 'ink'}>
              {item.text}
            </Text>
            <Text variant="small" color={item.done ? 'go' : 'muted'}>
              {t(item.done ? 'jobNotes.punch.doneOn' : 'jobNotes.punch.listedOn', { day })}
            </Text>
          </View>
          {photo && <PhotoTile photo={photo} className="w-16" />}
        </Tappable>
      </View>
    );
  }

  return (
    <Screen
      title={t('jobNotes.punch.title')}
      subtitle={
        entries && t('jobNotes.punch.openCount', { count: entries.filter(({ item }) => !item.done).length })
      }
      scrolls={false}
      footer={
        <Button
          icon="add"
          label={t('jobNotes.punch.add')}
          onPress={() => navigation.navigate('PunchItemEdit', { jobId })}
        />
      }
    >
      <List
        data={[...(entries ?? [])].sort((a, b) => isPast(a) - isPast(b))}
        keyExtractor={({ item }) => item.id}
        ListEmptyComponent={
          entries && (
            <EmptyState
              icon="checkbox-outline"
              title={t('jobNotes.punch.empty')}
              message={t('jobNotes.punch.emptyHint')}
            />
          )
        }
        renderItem={({ item }) => renderEntry(item)}
      />
    </Screen>
  );
}
