import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { CardTitle, TappableCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/Field';
import { List } from '@/components/List';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { listCrew } from '@/database/crew';
import type { CrewMember } from '@/domain/records/time';
import { matchesSearch } from '@/domain/text';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ScreenProps } from '@/types/routes';

export function CrewScreen({ navigation }: ScreenProps<'Crew'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const crew = useLiveQuery(['crewMember'], listCrew);

  function renderMember({ item: { id, name, active, onPayroll } }: { item: CrewMember }) {
    const status = active ? !onPayroll && t('crew.notOnPayroll') : t('crew.inactive');
    return (
      <TappableCard
        label={status ? `${name}, ${status}` : name}
        onPress={() => navigation.navigate('CrewEdit', { crewId: id })}
      >
        <CardTitle title={name}>{status ? <Pill label={status} /> : null}</CardTitle>
      </TappableCard>
    );
  }

  return (
    <Screen
      title={t('crew.title')}
      scrolls={false}
      footer={
        <Button
          icon="person-add-outline"
          label={t('crew.add')}
          onPress={() => navigation.navigate('CrewEdit')}
        />
      }
    >
      {crew?.length === 0 && (
        <EmptyState icon="people-outline" title={t('crew.empty')} message={t('crew.emptyHint')} />
      )}
      {crew && crew.length > 0 && (
        <List
          data={crew
            .filter(({ name }) => matchesSearch(search, name))
            .sort((a, b) => Number(b.active) - Number(a.active))}
          keyExtractor={({ id }) => id}
          renderItem={renderMember}
          ListHeaderComponent={
            <View className="mb-4">
              <SearchField label={t('crew.search')} value={search} onChange={setSearch} />
            </View>
          }
          ListEmptyComponent={<EmptyState icon="search" tone="neutral" title={t('crew.noMatch')} />}
        />
      )}
    </Screen>
  );
}
