import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { Screen } from '@/components/Screen';
import type { Db } from '@/database/schema';
import type { Day } from '@/domain/calendar';
import { nearestDayIn } from '@/domain/payroll/schedule';
import { hoursByJob, timecardsOf } from '@/domain/payroll/timecards';
import { kindsIn } from '@/domain/payroll/timesheet';
import { dayOf } from '@/domain/timeZone';
import { ExportStatus } from '@/features/payroll/components/ExportStatus';
import { compareExports } from '@/features/payroll/services/keptExports';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/types/routes';
import { FixTimeButton } from './components/FixTimeButton';
import { HoursChart } from './components/HoursChart';
import { PeriodStepper } from './components/PeriodStepper';
import { RulesLine } from './components/RulesLine';
import { TimecardList } from './components/TimecardList';
import { TotalTiles } from './components/TotalTiles';
import { findEntry } from './services/corrections';
import { loadPeriod, TIME_TABLES } from './services/periods';

const GROUPINGS = ['person', 'job'] as const;

async function loadTimesheet(db: Db, day: Day, entryId?: string) {
  const entry = entryId && (await findEntry(db, entryId));
  const { sheet, placed } = await loadPeriod(db, entry ? dayOf(entry.clockIn, entry.timeZone) : day);
  return { sheet, cards: timecardsOf(sheet, placed), kept: await compareExports(db, sheet) };
}

export function TimesheetScreen({ route }: ScreenProps<'Timesheet'>) {
  const entryId = route.params?.entryId;
  return <PeriodView key={entryId} entryId={entryId} />;
}

function PeriodView({ entryId }: { entryId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [steppedTo, setSteppedTo] = useState<Day>();
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('person');
  const tables = [...TIME_TABLES, 'payrollExport'] as const;
  const loaded = useLastLoaded(
    useLiveQuery(tables, loadTimesheet, steppedTo ?? today, steppedTo ? undefined : entryId),
  );
  if (!loaded)
    return (
      <Screen title={t('timesheet.title')} scrolls={false}>
        <Loading />
      </Screen>
    );
  const { sheet, cards, kept } = loaded;

  return (
    <Screen
      title={t('timesheet.title')}
      scrolls={false}
      right={
        <IconButton
          icon="albums-outline"
          label={t('payroll.kept.title')}
          onPress={() => navigation.navigate('KeptExports')}
        />
      }
      footer={
        <View className="flex-row gap-2">
          <FixTimeButton period={sheet.period} />
          <Button
            icon="share-outline"
            label={t('payroll.title')}
            className="shrink grow"
            onPress={() => navigation.navigate('PayrollExport', { day: nearestDayIn(sheet.period, today) })}
          />
        </View>
      }
    >
      <PeriodStepper period={sheet.period} onChange={setSteppedTo} />
      <TimecardList
        key={sheet.period.start}
        cards={grouping === 'person' ? cards : []}
        jobs={grouping === 'job' ? hoursByJob(sheet) : []}
        kinds={kindsIn(sheet)}
        highlightedId={entryId}
      >
        <ExportStatus kept={kept} />
        {cards.length > 0 && <TotalTiles people={cards} kinds={kindsIn(sheet)} />}
        <RulesLine rules={sheet.rules} />
        {cards.length > 0 ? (
          <>
            <HoursChart sheet={sheet} />
            <ChoiceChips
              hideLabel
              label={t('timesheet.grouping.label')}
              options={GROUPINGS.map((value) => ({ value, label: t(`timesheet.grouping.${value}`) }))}
              value={grouping}
              onChange={setGrouping}
            />
          </>
        ) : (
          <EmptyState
            icon="time-outline"
            title={t('timesheet.empty.title')}
            message={t('timesheet.empty.message')}
          />
        )}
      </TimecardList>
    </Screen>
  );
}
