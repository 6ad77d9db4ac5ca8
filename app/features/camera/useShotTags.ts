import { useState } from 'react';
import type { Day } from '@/domain/calendar';
import type { PhotoCategory } from '@/domain/records/photo';
import { useToday } from '@/hooks/useNow';

interface HeldTags {
  day: Day;
  category: PhotoCategory;
  areaByJob: Record<string, string | null>;
}

/** The category and area that hold from shot to shot. Both end with the day, and an area stays with its job. */
export function useShotTags(jobId: string) {
  const today = useToday();
  const [held, setHeld] = useState<HeldTags>();
  const tags: HeldTags = held?.day === today ? held : { day: today, category: 'progress', areaByJob: {} };

  return {
    category: tags.category,
    area: tags.areaByJob[jobId] ?? null,
    setCategory: (category: PhotoCategory) => setHeld({ ...tags, category }),
    setArea: (area: string | null) => setHeld({ ...tags, areaByJob: { ...tags.areaByJob, [jobId]: area } }),
  };
}

export type ShotTags = ReturnType<typeof useShotTags>;
