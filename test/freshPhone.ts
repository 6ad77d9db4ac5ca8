// First, so that it unmounts the app before the phone is wiped.
import '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { closeDatabase, openDatabase } from '@/database/connection';

beforeEach(() => openDatabase());

afterEach(async () => {
  jest.useRealTimers();
  await closeDatabase();
  global.resetStandIns();
  await AsyncStorage.clear();
  for (const folder of [Paths.document, Paths.cache]) folder.list().forEach((entry) => entry.delete());
});
