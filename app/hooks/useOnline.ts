import { useEffect, useState } from 'react';
import { isOnline, watchOnline } from '@/device/network';

export function useOnline(): boolean {
  const [online, setOnline] = useState(false);
  useEffect(() => {
    void isOnline().then(setOnline);
    return watchOnline(setOnline);
  }, []);
  return online;
}
