import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Respaldo',
  backUpNow: 'Respaldar ahora',
  backingUp: 'Respaldando',
  backedUp: 'Respaldo listo',
  progress: '{{label}}: {{done, count}} de {{total, count}}',
  screenRow: 'Restaurar o cambiar de teléfono',
  status: {
    last: 'Último respaldo: {{date}}',
    never: 'Aún no hay respaldo',
    upToDate: 'Todo está respaldado',
    waiting: 'Falta respaldar: {{what}}',
    everything: 'todos tus registros',
    edits: 'tus últimos cambios',
    leftOut_one:
      '{{count, count}} foto o archivo quedó fuera porque falta o no se puede leer en este teléfono.',
    leftOut_other:
      '{{count, count}} fotos o archivos quedaron fuera porque faltan o no se pueden leer en este teléfono.',
  },
  count: {
    job_one: '{{count, count}} obra',
    job_other: '{{count, count}} obras',
    crewMember_one: '{{count, count}} persona de la cuadrilla',
    crewMember_other: '{{count, count}} personas de la cuadrilla',
    timeEntry_one: '{{count, count}} registro de horas',
    timeEntry_other: '{{count, count}} registros de horas',
    dailyNote_one: '{{count, count}} nota',
    dailyNote_other: '{{count, count}} notas',
    punchItem_one: '{{count, count}} pendiente',
    punchItem_other: '{{count, count}} pendientes',
    changeOrder_one: '{{count, count}} orden de cambio',
    changeOrder_other: '{{count, count}} órdenes de cambio',
    report_one: '{{count, count}} informe',
    report_other: '{{count, count}} informes',
    payrollExport_one: '{{count, count}} archivo de nómina',
    payrollExport_other: '{{count, count}} archivos de nómina',
  },
  place: {
    choose: 'Elegir carpeta de respaldo',
    name: {
      iCloud: 'Se guarda en iCloud Drive',
      cloud: 'Se guarda en tu nube',
      phone: 'Se guarda en una carpeta de este teléfono',
      computer: 'Se guarda en una carpeta de esta computadora',
      named: 'Se guarda en “{{name}}”',
    },
    advice: {
      iCloud: 'iCloud sube cada respaldo en segundo plano, siempre que tengas espacio en iCloud.',
      cloud: 'La app de tu nube sube cada respaldo, siempre que tengas espacio ahí.',
      phone: 'Toca para elegir otra carpeta.',
      computer:
        'Para tener una copia fuera de esta computadora, elige una carpeta que se sincronice con tu nube.',
    },
    phoneOnly: 'Solo en este teléfono',
    phoneOnlyAdvice:
      'Si pierdes este teléfono, pierdes también el respaldo. Elige una carpeta en la nube o copia la carpeta de respaldo a una computadora.',
  },
  problem: {
    unset: {
      title: 'Los respaldos están desactivados',
      message: 'Elige una carpeta en tu nube y tus registros se respaldarán ahí todos los días.',
    },
    off: {
      title: 'Los respaldos están desactivados',
      message:
        'Para tener respaldos, activa el almacenamiento en la nube para esta app en los ajustes del sistema.',
    },
    offline: {
      title: 'Esperando conexión',
      message: 'El respaldo empezará solo cuando vuelvas a tener conexión.',
    },
    full: {
      title: 'No hay espacio suficiente',
      message: 'Libera espacio en este teléfono o en la unidad donde está la carpeta y vuelve a intentarlo.',
    },
    slow: {
      title: 'Tu almacenamiento tarda en responder',
      message: 'Revisa tu conexión y vuelve a intentarlo en un momento. No se perdió nada.',
    },
    refused: {
      title: 'La app no puede usar la carpeta',
      message:
        'Puede que se haya movido o que la app ya no tenga permiso. Revisa que tengas la sesión iniciada en tu nube y vuelve a intentarlo, o elige la carpeta de nuevo.',
    },
    unsupported: {
      title: 'Este navegador no puede abrir carpetas',
      message: 'Usa Chrome o Edge en una computadora, o la app del teléfono.',
    },
    failed: {
      title: 'El respaldo no terminó',
      message: 'Tus registros están a salvo y la app lo volverá a intentar sola.',
    },
    newer: {
      title: 'Este respaldo necesita una app más reciente',
      message: 'Se hizo con una versión más reciente. Actualiza la app y vuelve a intentarlo.',
    },
  },
  reminder: {
    title: '{{days, count}} días sin respaldo',
    phoneOnly: 'Tu respaldo está solo en este teléfono',
    message: 'Si pierdes este teléfono, pierdes también tus últimos registros.',
    action: 'Abrir Respaldo',
  },
  points: {
    title: 'Puntos de restauración',
    none: 'Aún no hay puntos de restauración. Cada día que respaldas se agrega uno, y se guardan los últimos siete días.',
    unknown: 'Tus puntos de restauración aparecerán aquí cuando la app pueda llegar a ellos.',
    noneInFolder: 'No hay respaldos en esa carpeta',
    noneInFolderAdvice:
      'Elige la carpeta que contiene otra llamada “Jobsite Photo Log” seguida de un código.',
    own: 'Este teléfono',
    other: 'Otro teléfono o una instalación anterior',
    restore: 'Restaurar',
    restoreOne: 'Restaurar {{date}}',
    delete: 'Eliminar estos respaldos',
    deleteTitle: '¿Eliminar estos respaldos?',
    deleteMessage_one:
      'Se elimina el punto de restauración de {{company}} del {{date}} y se liberan {{size}}. No se puede deshacer. Los registros de este teléfono se quedan.',
    deleteMessage_other:
      'Se eliminan {{count}} puntos de restauración de {{company}}, el último del {{date}}, y se liberan {{size}}. No se puede deshacer. Los registros de este teléfono se quedan.',
  },
  work: {
    restore: 'Restaurando',
    copy: 'Copiando',
    delete: 'Eliminando',
    keepOpen: 'Deja esta pantalla abierta hasta que termine.',
    checksFirst: 'Deja esta pantalla abierta. Nada cambia hasta que se revisen todos los archivos.',
  },
  restore: {
    confirmTitle: '¿Volver al {{date}}?',
    losesRecords: 'Perderías los registros de abajo y los cambios hechos desde entonces. Puedes deshacerlo.',
    losesEdits: 'No perderías registros, solo los cambios hechos desde entonces. Puedes deshacerlo.',
    done: 'Registros restaurados',
    damagedTitle: 'Este punto de restauración está dañado',
    damage: {
      records: 'El archivo con sus obras, horas y notas falta o no se puede leer.',
      fileList: 'Su lista de fotos y archivos falta o no se puede leer.',
      foreign: 'Contiene cosas que esta app no puso ahí.',
    },
    damagedAdvice: 'No cambió nada en este teléfono. Prueba con otro punto de restauración.',
    someBad_one: '{{count, count}} archivo falta o está dañado',
    someBad_other: '{{count, count}} archivos faltan o están dañados',
    someBadAdvice:
      'Todo lo demás está completo y aún no ha cambiado nada. Si tu nube sigue sincronizando, cancela e inténtalo más tarde.',
    restoreRest: 'Restaurar lo demás',
    badPhoto: 'Foto de {{job}}, {{date}}',
    badLogo: 'Logotipo de la empresa',
    more: 'y {{count, count}} más',
  },
  undo: {
    title: 'Apartado al restaurar',
    label: 'Deshacer restauración',
    detail: 'Vuelve a lo que tenía este teléfono el {{date}}: {{contents}}',
    done: 'Restauración deshecha',
  },
  move: {
    title: 'Teléfono nuevo',
    write: 'Copiar todo a una carpeta',
    writeDetail: 'Para restaurarlo en otro iPhone o Android',
    writtenTitle: 'La copia está lista',
    written:
      'Lleva la carpeta “{{folderName}}” al teléfono nuevo, por la nube o por USB. Ahí, toca “Tengo un respaldo” y elígela.',
    read: 'Restaurar desde una carpeta',
    readDetail: 'Una que haya creado otro teléfono',
    picked: 'En la carpeta que elegiste',
  },
  jobPhotos: {
    label: 'Guardar fotos en una carpeta',
    detail: 'Las originales, con fecha y categoría en el nombre',
    none: 'Esta obra aún no tiene fotos',
    saving: 'Guardando fotos',
    saved_one: '{{count, count}} foto guardada',
    saved_other: '{{count, count}} fotos guardadas',
    where: 'Busca en la carpeta “{{folderName}}”.',
    missing_one: '{{count, count}} foto no se guardó porque su archivo ya no está en este teléfono.',
    missing_other: '{{count, count}} fotos no se guardaron porque sus archivos ya no están en este teléfono.',
    privateFolder: 'Privadas',
  },
};
