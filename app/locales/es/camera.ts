import type { camera as english } from '../en/camera';

export const camera: typeof english = {
  shutter: 'Tomar foto',
  switch: 'Cambiar',
  switchJob: 'Cambiar de obra',
  why: { fence: 'Estás en su perímetro', hand: 'La elegiste tú', lastUsed: 'Última usada' },
  away: 'a {{distance}}',
  locating: 'buscando tu ubicación',
  locatingWithin: 'buscando tu ubicación (±{{accuracy}})',
  useLocation: 'Asignar fotos por ubicación',
  flash: { off: 'Flash apagado', auto: 'Flash automático', on: 'Flash encendido', autoCaption: 'Auto' },
  saving: 'Guardando foto {{count, count}}',
  saved_one: '{{count}} foto guardada',
  saved_other: '{{count, count}} fotos guardadas',
  openLast: 'Abrir la última foto',
  noteOnLast: 'Nota en la última foto',
  offer: {
    move_one: 'Mover {{count}} foto anterior a {{job}}',
    move_other: 'Mover {{count, count}} fotos anteriores a {{job}}',
    leave_one: 'Dejarla donde está',
    leave_other: 'Dejarlas donde están',
  },
  newJob: {
    here: 'Nueva obra aquí',
    hint: 'El nombre aparece en los informes. La obra tendrá un perímetro de {{radius}} m alrededor de este punto.',
    takeShots_one: 'Mover a ella la foto recién tomada',
    takeShots_other: 'Mover a ella las {{count, count}} fotos recién tomadas',
    create: 'Crear obra',
  },
  noJob: {
    title: 'Las fotos necesitan una obra',
    owner: 'Agrega una, y cada foto que tomes ahí se guardará sola en ella.',
    crew: 'Pídele al encargado que agregue esta obra.',
  },
  unasked: {
    title: 'Toma fotos del trabajo',
    message: 'Cada una se guarda en su obra con la hora y el lugar, y no aparece en tu galería.',
    action: 'Permitir cámara',
  },
  denied: {
    title: 'Esta app no puede usar la cámara',
    message: 'Permítela en los ajustes para tomar fotos.',
    inBrowser: 'Para tomar fotos, permítela en los ajustes del sitio, junto a la dirección del navegador.',
  },
  broken: {
    title: 'No se pudo encender la cámara',
    message: 'Cierra cualquier otra app que la esté usando e inténtalo de nuevo.',
  },
  failed: {
    title: 'No se tomó una foto',
    message: 'Tómala de nuevo. Las que ya se guardaron están a salvo.',
  },
  noSpace: {
    title: 'No hay espacio para esa foto',
    message: 'Libera espacio en este teléfono y tómala de nuevo. Las que ya se guardaron están a salvo.',
  },
  waitingForSpace_one: 'Hay {{count}} foto en espera. Libera espacio y se guardará sola.',
  waitingForSpace_other: 'Hay {{count, count}} fotos en espera. Libera espacio y se guardarán solas.',
  waitingInMemory_one: 'Falta guardar {{count}} foto. Libera espacio sin cerrar esta app.',
  waitingInMemory_other: 'Falta guardar {{count, count}} fotos. Libera espacio sin cerrar esta app.',
};
