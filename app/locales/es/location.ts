import type { location as english } from '../en/location';

export const location: typeof english = {
  meters: '{{meters}} m',
  kilometers: '{{kilometers}} km',
  unasked: {
    title: '¿En qué obra estás?',
    message:
      'Con tu ubicación, las fotos van a la obra correcta y la cuadrilla puede marcar entrada. Solo se consulta con la app abierta.',
    action: 'Permitir ubicación',
  },
  denied: {
    title: 'Esta app no tiene tu ubicación',
    message:
      'Permítela en los ajustes para marcar entrada. Mientras tanto, las fotos van a la obra que elijas.',
  },
  approximate: {
    title: 'La ubicación exacta está apagada',
    message:
      'Una ubicación aproximada no indica en qué obra estás. Activa la ubicación exacta en los ajustes.',
  },
  off: {
    title: 'La ubicación del teléfono está apagada',
    message:
      'Actívala en los ajustes del teléfono para marcar entrada. Mientras tanto, las fotos van a la obra que elijas.',
  },
  inBrowser:
    'Para marcar entrada, permite la ubicación en los ajustes del sitio, junto a la dirección del navegador. Mientras tanto, las fotos van a la obra que elijas.',
  waiting: {
    title: 'Buscando tu ubicación',
    message: 'Espera a que mejore la señal.',
    accuracy:
      'Espera a que mejore la señal. El margen es de {{accuracy, count}} m y debe bajar a {{needed}} m.',
    slow: 'Sal o acércate a una ventana. Sin cobertura, puede tardar uno o dos minutos.',
  },
};
