import type { clock as english } from '../en/clock';

export const clock: typeof english = {
  timesheet: 'Hoja de horas',
  change: 'Cambiar',
  changeJob: '{{job}}. Cambiar la obra',
  inside: 'Dentro del perímetro',
  outside: 'Fuera del perímetro',
  fromPin: 'A {{distance}} del marcador (±{{accuracy}} m)',
  off: 'Fuera de turno',
  working: 'En turno',
  onBreak: 'Descanso',
  inSince: '{{job}}, entrada: {{time}}',
  breakSince: '{{job}}, descanso: {{time}}',
  stillIn: '¿Sigue?',
  pickFirst: 'Elige un nombre',
  overdue_one: '{{names}} lleva más de {{hours}} horas en turno.',
  overdue_other: '{{names}} llevan más de {{hours}} horas en turno.',
  setClockOut: 'Poner la hora de salida',
  personAtJob: '{{name}}, en {{job}}',
  twoNames: '{{first}} y {{second}}',
  nameAndOthers: '{{first}} y {{count}} más',
  group: {
    everyone: 'Todos ({{size}})',
    hereNow: 'En esta obra ({{size}})',
    lastCrew: 'Última cuadrilla ({{size}})',
  },
  action: {
    clockIn: 'Marcar entrada',
    switchJob: 'Cambiar de obra',
    startBreak: 'Iniciar descanso',
    endBreak: 'Terminar descanso',
    clockOut: 'Marcar salida',
  },
  did: {
    clockIn_one: '{{names}} marcó entrada',
    clockIn_other: '{{names}} marcaron entrada',
    switchJob_one: '{{names}} cambió de obra',
    switchJob_other: '{{names}} cambiaron de obra',
    startBreak_one: '{{names}} está en descanso',
    startBreak_other: '{{names}} están en descanso',
    endBreak_one: '{{names}} volvió del descanso',
    endBreak_other: '{{names}} volvieron del descanso',
    clockOut_one: '{{names}} marcó salida',
    clockOut_other: '{{names}} marcaron salida',
  },
  undone: 'Se deshizo para {{names}}',
  tooLate: {
    title: 'Ya no se puede deshacer',
    message: 'Esta marca se puede corregir en la hoja de horas, con un motivo.',
  },
  refused: {
    outside: {
      title: 'Estás a {{distanceM}} m de la obra.',
      message: 'Solo se puede marcar entrada dentro del perímetro de la obra.',
    },
    mocked: {
      title: 'Esta ubicación no es real',
      message: 'Otra app está simulando la ubicación del teléfono. Apágala para marcar entrada.',
    },
    noJob: {
      title: 'No hay ninguna obra activa',
      message: 'La cuadrilla marca entrada en una obra, dentro de su perímetro.',
    },
  },
  held: {
    onAnotherJob: {
      title: 'Ya hay una entrada en otra obra',
      message:
        'Nadie puede estar en dos obras a la vez. Al cambiar, se marca la salida allá y la entrada aquí.',
    },
    missedClockOut: {
      title: 'El último turno sigue abierto',
      message: 'Pon la hora a la que terminó y vuelve a marcar entrada.',
      forCrew: 'Marca salida y vuelve a marcar entrada. Dile a quien hace la nómina a qué hora saliste.',
    },
    clockBehind: {
      title: 'El reloj del teléfono está atrasado',
      message:
        'Estas personas ya tienen una marca posterior, así que esta no se hizo. Revisa la fecha y la hora del teléfono, o corrige esa marca en la hoja de horas.',
    },
    openTooLong: {
      title: 'Este turno es demasiado largo',
      message:
        'Un registro puede durar {{days}} días como máximo. Pon la hora real de salida en la hoja de horas.',
    },
  },
  crewMode: {
    title: 'Modo cuadrilla',
    summary: 'Presta el teléfono sin mostrar pagos ni registros',
    about: 'Solo se abrirán el reloj y la cámara, sin tarifas y sin poder editar ni eliminar.',
    withLock: 'Para salir se usa el desbloqueo de este teléfono.',
    withoutLock:
      'Este dispositivo no tiene un bloqueo que la app pueda usar, así que cualquiera puede salir del modo cuadrilla.',
    start: 'Iniciar modo cuadrilla',
    leave: 'Salir del modo cuadrilla',
    tapYourName: 'Toca tu nombre',
  },
};
