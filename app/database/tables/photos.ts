import type { Photo, PhotoFile } from '@/domain/records/photo';
import type { ColumnKinds, TableOf } from './columns';

export interface PhotoTables {
  photo: TableOf<Photo>;
  deletedPhoto: PhotoFile;
}

export const photoColumns: ColumnKinds = { favorite: 'boolean', isPrivate: 'boolean', markup: 'json' };
