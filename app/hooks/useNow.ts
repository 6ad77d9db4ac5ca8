import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useCompany } from '@/context/CompanyContext';
import { MINUTE_MS, type Day } from '@/domain/calendar';
import { dayOf } from '@/domain/timeZone';

/** Reads the clock each second while the screen shows, and renders only when the reading changes. */
function useClockReading<Reading>(read: () => Reading): Reading {
  const [reading, setReading] = useState(read);
  useFocusEffect(
    useCallback(() => {
      setReading(read());
      const timer = setInterval(() => setReading(read()), 1000);
      return () => clearInterval(timer);
    }, [read]),
  );
  return reading;
}

/** The time, rounded down to a whole step. */
export function useNow(stepMs = MINUTE_MS): number {
  return useClockReading(useCallback(() => Math.floor(Date.now() / stepMs) * stepMs, [stepMs]));
}

/** Today in the company's zone. */
export function useToday(): Day {
  const { timeZone } = useCompany();
  return useClockReading(useCallback(() => dayOf(Date.now(), timeZone), [timeZone]));
}
