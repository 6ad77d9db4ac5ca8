import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { androidFolder } from './folders/androidFolder';
import { hasPathIds } from './folders/androidListing';
import { iCloudFolder } from './folders/iCloudFolder';
import { sandboxFolder } from './folders/sandboxFolder';
import type { Place, Places } from './places.types';

const CHOSEN_FOLDER = 'backupFolder';
const isAndroid = Platform.OS === 'android';

function placeAt(directory: Directory): Place {
  if (!isAndroid) return { kind: 'phone', name: directory.name, folder: sandboxFolder(directory) };
  return {
    // The system's own providers, such as Downloads, are all on the phone.
    kind: directory.uri.startsWith('content://com.android.') ? 'phone' : 'cloud',
    name: hasPathIds(directory) ? directory.name.replace(/^.*:/, '') : '',
    folder: androidFolder(directory),
  };
}

export const places: Places = {
  userChoosesBackupPlace: isAndroid,
  async forBackups() {
    if (!isAndroid) return { kind: 'iCloud', name: '', folder: iCloudFolder() };
    const uri = await AsyncStorage.getItem(CHOSEN_FOLDER);
    return uri ? placeAt(new Directory(uri)) : null;
  },
  async pick() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return {
        ...placeAt(directory),
        keepForBackups: () => AsyncStorage.setItem(CHOSEN_FOLDER, directory.uri),
      };
    } catch (error) {
      if (/cancelled/i.test(String(error))) return null;
      throw error;
    }
  },
};
