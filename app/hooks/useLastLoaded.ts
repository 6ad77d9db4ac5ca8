import { useState } from 'react';

/** Keeps a list on screen while a longer or filtered one loads. */
export function useLastLoaded<Value>(value: Value | undefined): Value | undefined {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value === undefined ? last : value;
}
