import type { payroll as english } from '../en/payroll';

export const payroll: typeof english = {
  title: 'Exportar nómina',
  export: 'Exportar',
  exported: 'Exportada. Aquí queda una copia.',
  changedMeanwhile: 'La hoja de horas acaba de cambiar. Revísala y exporta de nuevo.',
  formatLabel: 'Formato',
  publishedLayout: 'Hecho según el formato publicado. Revisa los totales después de importarlo.',
  format: {
    csv: { name: 'CSV de nómina', about: 'Una fila por persona, día y obra' },
    totals: {
      name: 'Hoja de totales',
      about: 'Una fila por persona, para capturar en QuickBooks Online, Square o Patriot',
    },
    timecards: {
      name: 'Tarjetas de horas en PDF',
      about: 'Una página por persona, con correcciones y líneas de firma',
    },
    gusto: {
      name: 'Gusto',
      where:
        'Gusto identifica a cada persona por nombre y apellido. Compáralos con tu lista de personas en Gusto. El ID solo hace falta si dos personas se llaman igual.',
      importing:
        'Sube el archivo al correr la nómina en Gusto. Una segunda importación reemplaza la primera.',
      fields: { firstName: 'Nombre', lastName: 'Apellido', workerId: 'ID de empleado en Gusto (opcional)' },
    },
    adpRun: {
      name: 'ADP RUN',
      where:
        'El código de empresa está en tu cuenta de RUN, y cada ID de empleado en el perfil de la persona. Los demás códigos están en tu informe Earnings Codes.',
      importing: 'Activa Time Sheet Import en RUN antes de la primera importación.',
      fields: {
        companyCode: 'Código de empresa (IID)',
        overtime: 'Código de horas extra',
        doubleTime: 'Código de horas dobles',
        workerId: 'ID de empleado',
      },
    },
    adpWorkforceNow: {
      name: 'ADP Workforce Now',
      where:
        'El código de empresa y cada número de expediente (File #) están en tus recibos de pago de ADP. Pregunta a ADP si no sabes tu código de horas dobles.',
      importing: 'No cambies el nombre del archivo. ADP busca ese nombre exacto.',
      fields: {
        companyCode: 'Código de empresa',
        doubleTime: 'Código de horas dobles',
        workerId: 'Número de expediente',
      },
    },
    paychexFlex: {
      name: 'Paychex Flex',
      where:
        'El ID de cliente, los ID de trabajador y los componentes de pago están en tus informes de nómina de Paychex. Copia los nombres tal cual, con sus mayúsculas.',
      importing:
        'Pide a Paychex que active la importación. Importa el archivo una sola vez: una segunda se suma a la primera.',
      fields: {
        companyCode: 'ID de cliente',
        regular: 'Componente de horas normales',
        overtime: 'Componente de horas extra',
        doubleTime: 'Componente de horas dobles',
        workerId: 'ID de trabajador',
      },
    },
    quickBooksDesktop: {
      name: 'QuickBooks Desktop',
      where:
        'Cópialos tal cual de Payroll Item List y Employee Center. Un nombre escrito distinto crea otra persona en QuickBooks.',
      importing: 'Impórtalo una sola vez, como archivo IIF: una segunda importación duplica las horas.',
      fields: {
        regular: 'Concepto de horas normales',
        overtime: 'Concepto de horas extra',
        doubleTime: 'Concepto de horas dobles',
        listedName: 'Nombre en QuickBooks',
      },
    },
  },
  setup: {
    subtitle: 'Códigos, ID y nombres',
    open: 'Configurar {{provider}}',
    needed: '{{provider}} necesita primero unos datos. Los escribes una sola vez.',
    needsDoubleTime: 'Este período tiene horas dobles, y {{provider}} necesita tu código para ellas.',
    company: 'Tu empresa',
    doubleTimeHint: 'Solo hace falta si pagas horas dobles.',
    check: 'Revísalo',
    save: 'Confirmar y guardar',
    fault: {
      digits: 'Usa solo dígitos.',
      lettersAndDigits: 'Usa solo letras y dígitos.',
      code: 'No uses acentos ni empieces con =, +, - o @.',
      tooLong: 'Usa como máximo {{longest}} caracteres.',
      tooShort: 'Usa al menos {{shortest}} caracteres.',
      sameId: 'Otra persona tiene este ID.',
      sameName: 'Otra persona tiene este nombre.',
      namesake: 'Dos personas se llaman igual, así que cada una necesita un ID.',
    },
  },
  review: {
    title_one: '{{count}} cosa por revisar primero',
    title_other: '{{count}} cosas por revisar primero',
    more_one: 'Aparecerá {{count}} más al resolver estas.',
    more_other: 'Aparecerán {{count}} más al resolver estas.',
    passAll_one: 'Dejarla así y continuar',
    passAll_other: 'Dejar las {{count}} así y continuar',
    passed_one: 'Dejaste {{count}} cosa como estaba en la revisión.',
    passed_other: 'Dejaste {{count}} cosas como estaban en la revisión.',
    again: 'Revisar de nuevo',
    open: {
      title: '{{name}} aún no marca salida',
      detail: '{{span}}, en {{job}}. Un registro abierto queda fuera del archivo.',
      fix: 'Poner la salida',
      pass: 'Dejarlo fuera',
    },
    long: {
      title: '{{name}} tiene un turno de {{hours}} horas',
      detail: '{{span}}, en {{job}}. ¿Olvidó marcar la salida?',
      fix: 'Editar registro',
      pass: 'Está bien',
    },
    gap: {
      title: '{{name}} tiene {{minutes}} min entre obras',
      detail:
        '{{span}}, de {{earlierJob}} a {{job}}. Si fue un traslado pagado, adelanta la segunda entrada.',
      fix: 'Editar registro',
      pass: 'Está bien',
    },
    unknownWorker: {
      title: 'Faltan datos de {{name}} para {{provider}}',
      detail: 'Sin su ID o nombre de nómina, sus {{hours}} horas no pueden ir en el archivo.',
      fix: 'Agregarlos',
      pass: 'Dejar fuera',
    },
    accentedName: {
      title: 'El nombre de {{name}} tiene letras especiales',
      detail: '{{provider}} puede leerlas mal y crear otra persona. Escríbelo sin acentos en ambos lados.',
      fix: 'Editar nombre',
      pass: 'Dejarlo así',
    },
  },
  summary: {
    included_one: 'En este archivo: {{count}} persona',
    included_other: 'En este archivo: {{count}} personas',
    empty: 'No hay horas para exportar',
    emptyMessage: 'Solo van los registros terminados. Regresa para elegir otro período de pago.',
    leftOut: 'Fuera de este archivo',
    notOnPayroll: 'No está en nómina',
    unknownWorker: 'Sin ID o nombre de nómina',
    overlap:
      'Algunos de estos días ya se exportaron con el período {{days}}. Cuida que no se paguen dos veces.',
  },
  rules: {
    title: '¿Son estas tus reglas de pago?',
    message: 'Con ellas se calculan las horas. Solo se pregunta esta vez.',
    confirm: 'Sí, exportar',
    change: 'Cambiar las reglas',
  },
  again: {
    title: '{{provider}} suma las importaciones',
    message:
      'Estos días ya se exportaron ({{when}}). Si importaste ese archivo, borra primero sus horas en {{provider}}, o se pagarán dos veces.',
    confirm: 'Exportar de nuevo',
  },
  status: { exported: 'Exportado', changed: 'Cambió después de exportarse' },
  kept: {
    title: 'Nóminas exportadas',
    forPeriod: 'Compartir de nuevo un archivo anterior',
    empty: 'Aún no hay nóminas exportadas',
    emptyMessage:
      'Cada archivo que exportes desde la hoja de horas se guarda aquí, para compartirlo de nuevo.',
    outOfDate: 'Desactualizado',
    missing: 'Este archivo ya no está en el teléfono',
    missingMessage: 'Exporta ese período de nuevo desde la hoja de horas.',
  },
  timecard: {
    title: 'Tarjeta de horas',
    date: 'Fecha',
    punches: 'Obra y marcas',
    total: 'Total',
    corrections: 'Correcciones de {{name}}',
    change: 'Cambio',
    statement: 'Al firmar, acepto que esta tarjeta muestra las horas que trabajé y los descansos que tomé.',
    worker: 'Firma de {{name}}',
    supervisor: 'Firma del supervisor',
  },
};
