import type { jobNotes as english } from '../en/jobNotes';

export const jobNotes: typeof english = {
  kind: {
    work: 'Trabajo hecho',
    next: 'Próximos pasos',
    delay: 'Retraso',
    weather: 'Clima',
    delivery: 'Entrega',
    reading: 'Medición',
    need: 'Solicitud al cliente',
    private: 'Privada',
  },
};
