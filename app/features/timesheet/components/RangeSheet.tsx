import { MonthCalendar } from '@/components/MonthCalendar';
import { Sheet } from '@/components/Sheet';
import type { Day, DayRange } from '@/domain/calendar';

interface RangeSheetProps {
  title: string;
  marked: DayRange;
  onPick(day: Day): void;
  onClose(): void;
}

/** Picks a workweek or a pay period by any one of its days. */
export function RangeSheet({ title, marked, onPick, onClose }: RangeSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar
        marked={marked}
        onPick={(day) => {
          onClose();
          onPick(day);
        }}
      />
    </Sheet>
  );
}
