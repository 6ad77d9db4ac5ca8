import type { Day } from '../calendar';

export interface DayCount {
  day: Day;
  count: number;
}

/** A day's heading, or one line of its photos. `start` counts photos from the top of the grid. */
export interface GridRow extends DayCount {
  kind: 'day' | 'photos';
  start: number;
}

/** Lays out the grid from counts alone, so that only the photos in view need loading. */
export function gridRows(days: readonly DayCount[], columns: number): GridRow[] {
  const rows: GridRow[] = [];
  let start = 0;
  for (const { day, count } of days) {
    rows.push({ kind: 'day', day, start, count });
    for (let placed = 0; placed < count; placed += columns) {
      rows.push({ kind: 'photos', day, start: start + placed, count: Math.min(columns, count - placed) });
    }
    start += count;
  }
  return rows;
}
