import { useTranslation } from 'react-i18next';
import { createPayWording } from '@/domain/payroll/wording';
import { useFormat } from '@/hooks/useFormat';

export function usePayWording() {
  return createPayWording(useTranslation().t, useFormat());
}
