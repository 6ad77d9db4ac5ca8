import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card, CardTitle } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { database } from '@/database/connection';
import { listChangeOrders } from '@/database/jobNotes';
import type { ChangeOrder } from '@/domain/records/jobNotes';
import { joined } from '@/domain/reports/wording';
import { completeChoice } from '@/features/reports/services/completeChoice';
import { pickChangeOrder } from '@/features/reports/services/drafts';
import { useAction } from '@/hooks/useAction';
import { useFormat, useLanguage } from '@/hooks/useFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ScreenProps } from '@/types/routes';

export function ChangeOrdersScreen({ route, navigation }: ScreenProps<'ChangeOrders'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const { jobId } = route.params;
  const orders = useLiveQuery(['changeOrder'], listChangeOrders, jobId);

  const startReport = useAction(async (order: ChangeOrder) => {
    const { choice } = await completeChoice(
      database(),
      { jobId, audience: 'changeOrder' },
      order.date,
      language,
    );
    navigation.navigate('ReportBuilder', await pickChangeOrder(choice, order), { pop: true });
  });

  function renderOrder(order: ChangeOrder) {
    const { id, number, date, scopeChange, addedCostCents, addedDays } = order;
    const title = t('reportText.change.title', { number });
    const terms = joined(
      ' · ',
      format.day(date),
      addedCostCents !== null && format.money(addedCostCents),
      addedDays !== null && t('reportText.dayCount', { count: addedDays }),
    );
    return (
      <Card className="gap-3">
        <Tappable
          label={joined(', ', title, scopeChange, terms)}
          className="gap-1"
          onPress={() => navigation.navigate('ChangeOrderEdit', { jobId, orderId: id })}
        >
          <CardTitle title={title}>
            <Icon name="create-outline" color="muted" />
          </CardTitle>
          <Text numberOfLines={3}>{scopeChange}</Text>
          <Text variant="small" color="muted">
            {terms}
          </Text>
        </Tappable>
        <Button
          variant="secondary"
          icon="document-text-outline"
          label={t('jobNotes.change.report')}
          onPress={() => startReport.run(order)}
        />
      </Card>
    );
  }

  return (
    <Screen
      title={t('jobNotes.change.title')}
      scrolls={false}
      footer={
        <Button
          icon="add"
          label={t('jobNotes.change.add')}
          onPress={() => navigation.navigate('ChangeOrderEdit', { jobId })}
        />
      }
    >
      <List
        data={[...(orders ?? [])].reverse()}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          orders && (
            <EmptyState
              icon="swap-horizontal-outline"
              title={t('jobNotes.change.empty')}
              message={t('jobNotes.change.emptyHint')}
            />
          )
        }
        renderItem={({ item }) => renderOrder(item)}
      />
    </Screen>
  );
}
