import type { dailyLog as english } from '../en/dailyLog';

export const dailyLog: typeof english = {
  title: 'Bitácora',
  empty: 'Aún no hay nada registrado',
  emptyHint: 'Las fotos, las horas y las notas aparecen aquí, día por día.',
  addNote: 'Agregar nota',
  photo: 'Foto: {{category}}, {{time}}',
  stillOn: 'sigue en turno',
};
