import type { reports as english } from '../en/reports';
import { common } from './common';

export const reports: typeof english = {
  new: 'Nuevo informe',
  builder: 'Crear informe',
  audience: '¿Para quién es?',
  sees: {
    client: 'Novedades en lenguaje sencillo. Sin nombres de la cuadrilla, horas ni coordenadas.',
    gc: 'Una bitácora breve con nombres y horas. Nunca incluye pagos.',
    inspector: 'Un registro neutral con hora, coordenadas y hash de cada foto.',
    changeOrder: 'Un cambio de alcance con su evidencia, su costo y líneas para firmar.',
  },
  template: 'Plantilla',
  dates: 'Fechas',
  quickDates: 'Fechas rápidas',
  range: { today: common.today, yesterday: common.yesterday, week: '7 días', wholeJob: 'Toda la obra' },
  quietDates: 'Estas fechas aún no tienen fotos ni notas.',
  useDay: 'Usar el {{day}}',
  language: 'Idioma del informe',
  languageName: 'Español',
  whichChange: '¿Qué orden de cambio?',
  sources: 'Con qué se redacta',
  drafts: 'Borradores',
  stillWorking_one: '1 persona sigue en turno. Sus horas se incluyen cuando marque su salida.',
  stillWorking_other: '{{count}} personas siguen en turno. Sus horas se incluyen cuando marquen su salida.',
  quick: {
    work: '¿Qué se hizo?',
    next: '¿Qué sigue?',
    hint: 'Se guardan como notas del día. Aparecen en los informes tal como las escribas.',
    add: 'Agregar al informe',
  },
  text: {
    title: 'Texto del informe',
    edit: 'Editar texto',
    edited: 'Editado',
    hint: 'Se guarda al escribir, solo para este informe.',
    notSaved: 'Tus últimos cambios aún no se guardan. Toca Listo para intentarlo de nuevo.',
    reset: 'Empezar de nuevo',
    resetTitle: '¿Volver al texto de la app?',
    resetMessage: 'Se perderán tus cambios en este informe.',
    resetConfirm: 'Descartar mis cambios',
  },
  clash: {
    review: 'Revisar esas líneas',
    title: '¿Actualizar estas líneas?',
    changed:
      'Las editaste, y después cambiaron las notas o fotos en que se basan. Tus demás cambios se conservan.',
    private:
      'Las editaste, y una nota o foto en que se basan ahora es privada. El informe no puede salir hasta actualizarlas. Tus demás cambios se conservan.',
    update: 'Actualizarlas',
    keep: 'Conservar mi texto',
  },
  contents: {
    title: 'Fotos y notas',
    hint: 'Desmarca lo que no quieras en este informe. Las notas y fotos privadas nunca se incluyen.',
    none: 'Nada en estas fechas',
    tickAll: 'Marcar todo',
    tickNone: 'Desmarcar todo',
    group: { notes: 'Notas', items: 'Pendientes', photos: 'Fotos' },
    tally: {
      photos_one: '{{ticked}} de 1 foto',
      photos_other: '{{ticked, count}} de {{count, count}} fotos',
      notes_one: '{{ticked}} de 1 nota',
      notes_other: '{{ticked, count}} de {{count, count}} notas',
      items_one: '{{ticked}} de 1 pendiente',
      items_other: '{{ticked, count}} de {{count, count}} pendientes',
    },
  },
  pairs: {
    title: 'Pares de fotos',
    count_zero: 'Aún no hay pares',
    count_one: '1 par',
    count_other: '{{count}} pares',
    none: 'Las fotos de Antes y Después de una misma área se emparejan solas. También puedes unir dos cualesquiera en Pares de fotos.',
    hint: 'Toca una foto para poner otra en su lugar.',
    add: 'Agregar par',
    split: 'Separar el par {{number}}',
    automatic: 'Volver a emparejar por área y hora',
    change: {
      before: 'Cambiar la foto de antes del par {{number}}',
      after: 'Cambiar la foto de después del par {{number}}',
    },
    choose: { before: 'Elige la foto de antes', after: 'Elige la foto de después' },
  },
  preview: 'Vista previa',
  previewLabel: 'Vista previa del informe',
  export: 'Exportar',
  exportAs: 'Exportar como',
  format: {
    pdf: 'Para enviar o imprimir',
    html: 'Una página web con las fotos incluidas',
    photos: 'El registro de fotos, para una hoja de cálculo',
    items: 'Los pendientes y sus fotos, para una hoja de cálculo',
    hours: 'Las horas por día, para una hoja de cálculo',
  },
  preparing: 'Preparando fotos: {{done}} de {{total}}',
  layingOut: 'Armando el informe',
  saved: 'Guardado en el historial',
  interrupted:
    'La app se cerró durante tu última exportación y ese archivo no se creó. Tus cambios están a salvo y puedes exportar de nuevo.',
  unreadable: {
    title_one: 'No se puede abrir una foto',
    title_other: 'No se pueden abrir {{count}} fotos',
    message_one: 'El archivo de la foto {{numbers}} falta o está dañado. Puede que siga en un respaldo.',
    message_other:
      'Los archivos de las fotos {{numbers}} faltan o están dañados. Puede que sigan en un respaldo.',
    leaveOut_one: 'Continuar sin ella',
    leaveOut_other: 'Continuar sin ellas',
  },
  obstacle: {
    clashingEdits: {
      title: 'Los registros cambiaron después de tu edición',
      message: 'Algunas líneas que editaste ya no coinciden con ellos.',
    },
    noChangeOrder: {
      title: 'Esta obra aún no tiene órdenes de cambio',
      message: 'Agrega una con el cambio de alcance, su motivo y sus fotos.',
    },
    nothingRecorded: {
      title: 'Aún no hay nada que informar',
      message: 'Agrega una nota, una foto o un pendiente, o elige otras fechas.',
    },
    tooManyPhotos: {
      title: 'Demasiadas fotos para un informe',
      message:
        'Un informe en PDF o HTML admite hasta {{limit, count}} fotos, y este tiene {{size, count}}. Elige menos días, desmarca algunas o exporta en CSV.',
    },
    textTooLong: {
      title: 'El texto es demasiado largo',
      message:
        'Un informe admite hasta {{limit, count}} caracteres, y este tiene {{size, count}}. Acórtalo o elige menos días.',
    },
  },
  history: {
    title: 'Historial',
    search: 'Buscar informes',
    empty: 'Aún no hay informes',
    emptyHint:
      'Toca Nuevo informe y la app redacta uno con tus fotos y notas. Lo que exportes se guarda aquí para volver a compartirlo.',
    noMatch: 'Ningún informe coincide',
    noMatchHint: 'Prueba con una obra, un cliente, una plantilla o para quién era.',
    made: 'Exportado el {{when}}',
    share: 'Compartir de nuevo: {{description}}',
    delete: 'Eliminar: {{description}}',
    deleteTitle: '¿Eliminar este informe?',
    deleteMessage:
      'Su archivo se borra de este teléfono. Se conservan las copias que enviaste y las fotos y notas de la obra.',
    missingTitle: 'Falta el archivo de este informe',
    missingMessage: 'Puede que siga en un respaldo. También puedes crear otro informe con las mismas fechas.',
  },
};
