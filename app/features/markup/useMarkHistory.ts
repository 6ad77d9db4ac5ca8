import { useState } from 'react';
import type { MarkupShape } from '@/domain/records/markup';

/** Undo reaches back through marks saved earlier too, which is how those are taken off. */
export function useMarkHistory(saved: MarkupShape[]) {
  const [opened] = useState(saved);
  const [{ shapes, undone }, setHistory] = useState({ shapes: saved, undone: [] as MarkupShape[] });
  return {
    shapes,
    hasChanges: shapes.at(-1) !== opened.at(-1),
    canUndo: shapes.length > 0,
    canRedo: undone.length > 0,
    add: (shape: MarkupShape) => setHistory((now) => ({ shapes: [...now.shapes, shape], undone: [] })),
    undo: () =>
      setHistory((now) => ({
        shapes: now.shapes.slice(0, -1),
        undone: [...now.shapes.slice(-1), ...now.undone],
      })),
    redo: () =>
      setHistory((now) => ({
        shapes: [...now.shapes, ...now.undone.slice(0, 1)],
        undone: now.undone.slice(1),
      })),
  };
}
