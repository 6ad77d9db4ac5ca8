import type { firstRun as english } from '../en/firstRun';

export const firstRun: typeof english = {
  tagline: 'Fotos, horas de la cuadrilla e informes de cada obra. Sin crear una cuenta.',
  looking: 'Buscando un respaldo',
  found: 'Hola de nuevo',
  foundLine: 'Restaura tus registros o empieza de cero. Tus respaldos se conservan en ambos casos.',
  noneYet:
    'Aún no aparece ningún respaldo. Después de reinstalar, iCloud puede tardar unos minutos en mostrarlo. También puedes restaurar más tarde, en Ajustes.',
  chooseLater: 'Después, elige una carpeta de respaldo en los Ajustes de la app.',
  haveBackup: 'Tengo un respaldo',
  otherFolder: 'Elegir otra carpeta',
  startFresh: 'Empezar de cero',
  companyTitle: 'Tu empresa',
  companyLine: 'Solo hace falta el nombre. Puedes cambiarlo después.',
  companyName: 'Nombre de la empresa',
  start: 'Empezar',
  trouble: {
    damaged: {
      title: 'No se pudieron abrir tus registros',
      message: 'Se quedaron tal como estaban. Vuelve a intentarlo o restaura un respaldo.',
    },
    newer: {
      title: 'Actualiza la app',
      message:
        'Tus registros se guardaron con una versión más reciente, y esta no puede abrirlos. Están a salvo y no se cambió nada.',
    },
    otherTab: {
      title: 'La app está abierta en otra pestaña',
      message: 'Funciona en una sola pestaña a la vez. Usa esa, o ciérrala y vuelve a intentarlo.',
    },
  },
};
