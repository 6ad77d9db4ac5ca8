import type { Photo, PhotoCategory } from '../records/photo';
import { fileNamePart } from '../text';
import { wallClockOf } from '../timeZone';
import { joinPath } from './folder';

/** Past this, each day gets a folder: Android searches the whole folder for every file that it adds. */
const MOST_IN_ONE_FOLDER = 200;

/** Gives each name back once, and numbered after that. Many drives ignore case, so this does too. */
export function createNamer(existing: string[] = []) {
  const taken = new Set(existing.map((name) => name.normalize('NFC').toLowerCase()));
  return (wanted: string): string => {
    let name = wanted;
    for (let count = 2; taken.has(name.toLowerCase()); count++) name = `${wanted} (${count})`;
    taken.add(name.toLowerCase());
    return name;
  };
}

type NamedBy = Pick<Photo, 'filePath' | 'takenAt' | 'timeZone' | 'category' | 'area' | 'note' | 'isPrivate'>;

interface Words {
  category(category: PhotoCategory): string;
  privateFolder: string;
}

/** Names such as `2027-01-05 14.32 Before - Kitchen - Old cabinets.jpg`, which sort in the order taken. */
export function readableNames(photos: NamedBy[], words: Words): { filePath: string; name: string }[] {
  const unique = createNamer();
  return photos.map(({ filePath, takenAt, timeZone, category, area, note, isPrivate }) => {
    const { day, time } = wallClockOf(takenAt, timeZone);
    const typed = [area, note].flatMap((text) => (text ? fileNamePart(text, 30) : []));
    const stem = joinPath(
      isPrivate ? words.privateFolder : '',
      photos.length > MOST_IN_ONE_FOLDER ? day : '',
      [`${day} ${time.replace(':', '.')} ${words.category(category)}`, ...typed].join(' - '),
    );
    return { filePath, name: unique(stem) + filePath.slice(filePath.lastIndexOf('.')) };
  });
}
