import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/DateField';
import type { Day } from '@/domain/calendar';
import { clockTimeOf, instantOn, type ClockTime } from '@/domain/payroll/shifts';
import { suggestBreak, suggestBreakEnd, suggestClockOut } from '@/domain/payroll/suggestions';
import type { Shift } from '@/domain/records/pay';
import { dayOf } from '@/domain/timeZone';
import { ClockField } from './ClockField';

interface PunchFieldProps {
  label: string;
  instant: number;
  timeZone: string;
  showsDay?: boolean;
  onChange(instant: number): void;
}

function PunchField({ label, instant, timeZone, showsDay = true, onChange }: PunchFieldProps) {
  const { t } = useTranslation();
  const { day, ...time } = clockTimeOf(instant, timeZone);
  const pick = (pickedDay: Day, pickedTime: ClockTime) =>
    onChange(instantOn(pickedDay, pickedTime, timeZone));
  const clock = (
    <ClockField
      label={label}
      day={day}
      timeZone={timeZone}
      value={time}
      onChange={(picked) => pick(day, picked)}
    />
  );
  if (!showsDay) return clock;
  return (
    <View className="flex-row flex-wrap gap-3">
      {clock}
      <View className="min-w-[136px] flex-1">
        <DateField label={t('timesheet.fix.day')} value={day} onChange={(picked) => pick(picked, time)} />
      </View>
    </View>
  );
}

interface ShiftFieldsProps {
  shift: Shift;
  timeZone: string;
  onChange(shift: Shift): void;
}

function BreakCard({ shift, timeZone, onChange, index }: ShiftFieldsProps & { index: number }) {
  const { t } = useTranslation();
  const pause = shift.breaks[index];
  if (!pause) return null;
  const { start, end } = pause;
  const number = index + 1;
  const punches = [shift.clockIn, shift.clockOut, start, end].filter((punch) => punch !== null);
  const showsDay = new Set(punches.map((punch) => dayOf(punch, timeZone))).size > 1;
  const replaceWith = (...pauses: Shift['breaks']) =>
    onChange({ ...shift, breaks: shift.breaks.flatMap((other) => (other === pause ? pauses : [other])) });

  return (
    <Card className="gap-1 pb-1">
      <View className={`gap-3 ${showsDay ? '' : 'flex-row flex-wrap'}`}>
        <PunchField
          label={t('timesheet.edit.breakStart', { number })}
          instant={start}
          timeZone={timeZone}
          showsDay={showsDay}
          onChange={(picked) => replaceWith({ start: picked, end })}
        />
        {end !== null && (
          <PunchField
            label={t('timesheet.edit.breakEnd', { number })}
            instant={end}
            timeZone={timeZone}
            showsDay={showsDay}
            onChange={(picked) => replaceWith({ start, end: picked })}
          />
        )}
      </View>
      {end === null && (
        <Button
          variant="secondary"
          className="mt-2"
          label={t('timesheet.edit.endBreak')}
          onPress={() => replaceWith({ start, end: suggestBreakEnd(start, Date.now()) })}
        />
      )}
      <Button
        variant="plain"
        icon="trash-outline"
        label={t('timesheet.edit.removeBreak', { number })}
        onPress={() => replaceWith()}
      />
    </Card>
  );
}

/** Each punch is its own instant, so changing one never moves another. */
export function ShiftFields(props: ShiftFieldsProps) {
  const { t } = useTranslation();
  const { shift, timeZone, onChange } = props;

  return (
    <>
      <Card className="gap-3">
        <PunchField
          label={t('timesheet.fix.shift.from')}
          instant={shift.clockIn}
          timeZone={timeZone}
          onChange={(clockIn) => onChange({ ...shift, clockIn })}
        />
        {shift.clockOut === null ? (
          <Button
            icon="log-out-outline"
            label={t('timesheet.fix.clockOut.save')}
            onPress={() => onChange({ ...shift, clockOut: suggestClockOut(shift, Date.now()) })}
          />
        ) : (
          <PunchField
            label={t('timesheet.fix.shift.until')}
            instant={shift.clockOut}
            timeZone={timeZone}
            onChange={(clockOut) => onChange({ ...shift, clockOut })}
          />
        )}
      </Card>
      {shift.breaks.map((_, index) => (
        <BreakCard key={index} {...props} index={index} />
      ))}
      <Button
        variant="secondary"
        icon="cafe-outline"
        label={t('timesheet.fix.break.save')}
        onPress={() =>
          onChange({ ...shift, breaks: [...shift.breaks, suggestBreak(shift, timeZone, Date.now())] })
        }
      />
    </>
  );
}
