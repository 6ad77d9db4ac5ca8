import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { MissingRecord } from '@/components/MissingRecord';
import { CheckRow, SectionTitle } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Photo } from '@/domain/records/photo';
import { joined } from '@/domain/reports/wording';
import { PhotoTile } from '@/features/job-notes/components/PhotoTile';
import { usePhotoLabel } from '@/features/job-notes/usePhotoLabel';
import { useFormat } from '@/hooks/useFormat';
import { showFailure } from '@/store/dialogs';
import type { ScreenProps } from '@/types/routes';
import { setTicked } from './services/drafts';
import { useReport } from './useReport';

interface Entry {
  id: string;
  label: string;
  detail: string;
  photo?: Photo;
}

const GROUPS = ['notes', 'items', 'photos'] as const;
const Hairline = () => <View className="border-t border-hairline" />;

export function ReportContentsScreen({
  route: { params: choice },
  navigation,
}: ScreenProps<'ReportContents'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const labelOf = usePhotoLabel();
  const report = useReport(choice);
  if (!report) return <MissingRecord record={report} />;

  const { notes, items, photos } = report.contents.offered;
  const leftOut = new Set(report.draft.picks.leftOutIds);
  const tick = (ids: string[], ticked: boolean) => setTicked(choice, ids, ticked).catch(showFailure);
  const entries: Record<(typeof GROUPS)[number], Entry[]> = {
    notes: notes.map(({ id, text, kind, area, date }) => ({
      id,
      label: text,
      detail: joined(' · ', t(`jobNotes.kind.${kind}`), area, format.day(date, 'monthDay')),
    })),
    items: items.map(({ id, text, doneOn }) => ({
      id,
      label: text,
      detail: t(doneOn ? 'reportText.status.done' : 'reportText.status.open'),
    })),
    photos: photos.map((photo) => ({ id: photo.id, label: '', detail: photo.note, photo })),
  };
  const rows = GROUPS.flatMap((group) =>
    entries[group].length > 0
      ? [{ id: group, ids: entries[group].map(({ id }) => id) }, ...entries[group]]
      : [],
  );

  function renderRow(row: (typeof rows)[number]) {
    if (!('ids' in row)) {
      return (
        <CheckRow
          label={row.photo ? labelOf(row.photo) : row.label}
          detail={row.detail}
          value={!leftOut.has(row.id)}
          onChange={(ticked) => tick([row.id], ticked)}
        >
          {row.photo && <PhotoTile photo={row.photo} className="w-16" />}
        </CheckRow>
      );
    }
    const isAnyOut = row.ids.some((id) => leftOut.has(id));
    const [title, action] = [
      t(`reports.contents.group.${row.id}`),
      t(isAnyOut ? 'reports.contents.tickAll' : 'reports.contents.tickNone'),
    ];
    return (
      <View className="flex-row items-center justify-between pt-2">
        <SectionTitle>{title}</SectionTitle>
        <Button
          variant="plain"
          label={action}
          aria-label={`${title}: ${action}`}
          className="shrink"
          onPress={() => tick(row.ids, isAnyOut)}
        />
      </View>
    );
  }

  return (
    <Screen
      title={t('reports.contents.title')}
      scrolls={false}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={(row) => ('ids' in row ? 'title' : row.photo ? 'photo' : 'text')}
        ItemSeparatorComponent={Hairline}
        ListHeaderComponent={
          <Text variant="small" color="muted">
            {t('reports.contents.hint')}
          </Text>
        }
        ListEmptyComponent={
          <EmptyState
            icon="images-outline"
            title={t('reports.contents.none')}
            message={t('reports.obstacle.nothingRecorded.message')}
          />
        }
        renderItem={({ item }) => renderRow(item)}
      />
    </Screen>
  );
}
