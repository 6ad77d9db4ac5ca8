import type { sifter as english } from '../en/sifter';

export const sifter: typeof english = {
  intro: 'Encuentra tus fotos de trabajo',
  cameraRoll: {
    intro:
      'La app revisa tu galería, encuentra las fotos tomadas en tus obras y guarda copias de las que selecciones.',
    start: 'Buscar fotos',
    limited: 'Solo se revisan las fotos que permitiste.',
    choose: 'Permitir más fotos',
  },
  pickedFiles: {
    intro:
      'Elige fotos de este dispositivo. La app las agrupa según la obra donde se tomaron y guarda copias de las que selecciones.',
    start: 'Elegir fotos',
    limited: 'Solo se revisan las fotos que elegiste.',
    choose: 'Elegir otras fotos',
  },
  why: {
    title: '¿Revisar tus fotos?',
    message:
      'La app lee cuándo y dónde se tomó cada foto para asignarla a una obra. Lo hace en este teléfono y nunca cambia tu galería.',
  },
  denied: {
    title: 'La app no puede ver tus fotos',
    message:
      'En los ajustes del teléfono, permite que esta app vea tus fotos. Luego regresa y toca Buscar fotos.',
  },
  range: {
    shortcuts: 'Cuándo se tomaron las fotos',
    last30Days: 'Últimos 30 días',
    anyDate: 'Todas',
    dates: 'Fechas',
  },
  checked: 'Revisadas: {{checked, count}} de {{total, count}}',
  stopped: 'Se detuvo tras revisar {{checked, count}} de {{total, count}} fotos.',
  scanAgain: 'Revisarlas todas',
  leftOut: {
    otherDates_one: '{{count, count}} foto queda fuera de estas fechas.',
    otherDates_other: '{{count, count}} fotos quedan fuera de estas fechas.',
    alreadyFiled_one: '{{count, count}} foto ya estaba guardada.',
    alreadyFiled_other: '{{count, count}} fotos ya estaban guardadas.',
    elsewhere_one: '{{count, count}} foto se tomó fuera de tus obras activas.',
    elsewhere_other: '{{count, count}} fotos se tomaron fuera de tus obras activas.',
  },
  useAnyDate: 'Incluir todas las fechas',
  nothingFound: 'No hay fotos de trabajo nuevas',
  allFiled: 'Ya guardaste todo lo encontrado',
  findMore:
    'Para encontrar más, prueba otras fechas o revisa que cada obra esté activa y bien ubicada en el mapa.',
  suggested_one: '{{count, count}} foto sugerida',
  suggested_other: '{{count, count}} fotos sugeridas',
  unmatched: {
    title: 'Sin obra',
    count_one: '{{count, count}} foto sin ubicación',
    count_other: '{{count, count}} fotos sin ubicación',
    fileUnder: 'Guardar en',
    pickerTitle: 'Obra para las fotos sin ubicación',
  },
  tickToFile: 'Selecciona qué fotos guardar',
  file_one: 'Guardar {{count, count}} foto',
  file_other: 'Guardar {{count, count}} fotos',
  filing: 'Guardando: {{done, count}} de {{total, count}}',
  filed_one: '{{count, count}} foto guardada',
  filed_other: '{{count, count}} fotos guardadas',
  notFiled_one: 'No se pudo guardar {{count, count}} foto',
  notFiled_other: 'No se pudieron guardar {{count, count}} fotos',
  andMore: 'Y {{more, count}} más.',
  problem: {
    unreadable: '{{name}} no se puede leer como imagen en este dispositivo.',
    tooLarge: '{{name}} pasa el límite de {{pictureMegabytes}} MB o {{pictureMegapixels}} megapíxeles.',
    unavailable: 'No se pudo abrir {{name}}. Si está en la nube, inténtalo de nuevo cuando tengas conexión.',
  },
};
