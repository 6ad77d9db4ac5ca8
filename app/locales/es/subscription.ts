import type { subscription as english } from '../en/subscription';

export const subscription: typeof english = {
  title: 'Suscripción',
  paywallTitle: 'Obtener Pro',
  free: 'Gratis',
  pro: 'Pro',
  onePrice: 'Un solo precio, sin cargos por persona',
  benefits: {
    reports: 'Exporta informes en PDF, HTML o CSV',
    payroll: 'Exporta la nómina para tu proveedor',
    sifter: 'Encuentra fotos de trabajo en tu galería',
  },
  plans: 'Planes',
  annual: { name: 'Anual', price: '{{price}} al año', until: 'Pro anual, hasta el {{date}}' },
  monthly: { name: 'Mensual', price: '{{price}} al mes', until: 'Pro mensual, hasta el {{date}}' },
  trial: '{{days}} días gratis y luego {{price}}',
  startTrial: 'Empezar prueba gratis',
  subscribe: 'Suscribirme',
  restore: 'Restaurar compras',
  nothingCharged:
    'No se cobra nada. Esta versión no está conectada a una tienda de apps, así que un plan solo activa Pro en este teléfono.',
  alwaysFree:
    'Las fotos, el reloj, las hojas de horas, las vistas previas y los respaldos siempre son gratis.',
  unlocked: 'Pro está activo',
  declined: 'La compra no se completó',
  nothingToRestore: 'No se encontró ninguna suscripción',
  unchanged: 'No se te cobró nada y tu plan sigue igual.',
};
