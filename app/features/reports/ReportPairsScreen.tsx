import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { MissingRecord } from '@/components/MissingRecord';
import { Screen } from '@/components/Screen';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Photo } from '@/domain/records/photo';
import type { PhotoPair } from '@/domain/records/report';
import { addPair, swapPhotos } from '@/domain/reports/pairs';
import { PhotoPickerSheet } from '@/features/job-notes/components/PhotoPickerSheet';
import { PhotoTile } from '@/features/job-notes/components/PhotoTile';
import { usePhotoLabel } from '@/features/job-notes/usePhotoLabel';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/types/routes';
import { savePicks } from './services/drafts';
import { useReport } from './useReport';

const SIDES = ['before', 'after'] as const;

interface Picking {
  side: (typeof SIDES)[number];
  /** The photo to replace. Without one, a new pair is being made. */
  replaced?: Photo;
  /** A new pair's first photo. */
  before?: Photo;
}

export function ReportPairsScreen({ route: { params: choice }, navigation }: ScreenProps<'ReportPairs'>) {
  const { t } = useTranslation();
  const labelOf = usePhotoLabel();
  const report = useReport(choice);
  const [picking, setPicking] = useState<Picking>();
  const save = useAction((pairs: PhotoPair[] | null) => savePicks(choice, { pairs }));
  if (!report) return <MissingRecord record={report} />;

  const { pairs, pairable } = report.contents;

  function pick({ replaced, before }: Picking, photo: Photo) {
    setPicking(replaced || before ? undefined : { side: 'after', before: photo });
    if (replaced) void save.run(swapPhotos(pairs, replaced.id, photo.id));
    else if (before) void save.run(addPair(pairs, { beforeId: before.id, afterId: photo.id }));
  }

  function likeliestFirst({ side, replaced, before }: Picking): Photo[] {
    const fit = ({ area, category }: Photo) =>
      2 * Number(category === side) + Number(area === (replaced ?? before)?.area);
    return pairable.filter(({ id }) => id !== before?.id).sort((a, b) => fit(b) - fit(a));
  }

  const renderPair = (pair: PhotoPair, number: number) => (
    <Card className="pb-1">
      <View className="flex-row gap-3">
        {SIDES.map((side) => {
          const photo = pairable.find(({ id }) => id === pair[`${side}Id`]);
          return (
            photo && (
              <Tappable
                key={side}
                label={`${t(`reports.pairs.change.${side}`, { number })}, ${labelOf(photo)}`}
                className="flex-1 gap-1"
                onPress={() => setPicking({ side, replaced: photo })}
              >
                <PhotoTile photo={photo} />
                <Text variant="small" color="muted">
                  {labelOf(photo)}
                </Text>
              </Tappable>
            )
          );
        })}
      </View>
      <Button
        variant="plain"
        label={t('reports.pairs.split', { number })}
        onPress={() => save.run(pairs.filter((other) => other !== pair))}
      />
    </Card>
  );

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        icon="add"
        className="grow"
        label={t('reports.pairs.add')}
        disabled={pairable.length < 2}
        onPress={() => setPicking({ side: 'before' })}
      />
      <Button className="grow" label={t('common.done')} onPress={navigation.goBack} />
    </View>
  );

  return (
    <Screen title={t('reports.pairs.title')} scrolls={false} footer={footer}>
      <List
        data={pairs}
        keyExtractor={({ beforeId }) => beforeId}
        renderItem={({ item, index }) => renderPair(item, index + 1)}
        ListHeaderComponent={
          pairs.length > 0 ? (
            <Text variant="small" color="muted" className="mb-3">
              {t('reports.pairs.hint')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="copy-outline"
            title={t('reports.pairs.count', { count: 0 })}
            message={t('reports.pairs.none')}
          />
        }
        ListFooterComponent={
          report.draft.picks.pairs && (
            <Button
              variant="plain"
              className="mt-3"
              label={t('reports.pairs.automatic')}
              onPress={() => save.run(null)}
            />
          )
        }
      />
      {picking && (
        <PhotoPickerSheet
          title={t(`reports.pairs.choose.${picking.side}`)}
          photos={likeliestFirst(picking)}
          selectedIds={picking.replaced ? [picking.replaced.id] : []}
          onPick={(photo) => pick(picking, photo)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Screen>
  );
}
