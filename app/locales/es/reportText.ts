import type { reportText as english } from '../en/reportText';

export const reportText: typeof english = { page: 'Página {{page}} de {{pageCount}}' };
