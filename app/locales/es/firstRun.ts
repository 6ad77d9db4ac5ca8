import type { firstRun as english } from '../en/firstRun';

export const firstRun: typeof english = { companyName: 'Nombre de la empresa', start: 'Empezar' };
