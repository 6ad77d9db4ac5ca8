import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  reachesReports: 'Puede aparecer en los informes.',
  area: { label: 'Área', example: 'Cocina, techo norte…' },
  missing: {
    title: 'No se puede abrir esta imagen',
    message: 'Su archivo falta o está dañado. Puede que siga en un respaldo.',
  },
};
