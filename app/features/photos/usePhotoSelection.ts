import { useCallback, useState } from 'react';
import { database } from '@/database/connection';
import { listPhotoIdsOn, type PhotoFilter } from '@/database/photoGrid';
import type { Day } from '@/domain/calendar';
import { toggled } from '@/domain/collections';
import { useAction } from '@/hooks/useAction';

/** The photos ticked in the grid. `ids` is undefined until selecting starts. */
export function usePhotoSelection(filter: PhotoFilter) {
  const [ids, setIds] = useState<ReadonlySet<string>>();

  const toggleDay = useAction(async (day: Day) => {
    const ofDay = await listPhotoIdsOn(database(), filter, day);
    setIds((ticked = new Set()) => {
      const next = new Set([...ticked, ...ofDay]);
      if (next.size === ticked.size) ofDay.forEach((id) => next.delete(id));
      return next;
    });
  });

  return {
    ids,
    start: () => setIds(new Set()),
    end: useCallback(() => setIds(undefined), []),
    toggle: useCallback((id: string) => setIds((ticked = new Set()) => toggled(ticked, id)), []),
    toggleDay: toggleDay.run,
  };
}

export type PhotoSelection = ReturnType<typeof usePhotoSelection>;
