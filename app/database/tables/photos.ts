import type { Photo } from '@/domain/records/photo';
import type { ColumnKinds, TableOf } from './columns';

export interface PhotoTables {
  photo: TableOf<Photo>;
}

export const photoColumns: ColumnKinds = { favorite: 'boolean', isPrivate: 'boolean', markup: 'json' };
