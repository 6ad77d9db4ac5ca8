import { i18n } from '@/locales/i18n';
import { confirm, type DialogText } from '@/store/dialogs';

/** Says why, before the system asks. True when the user wants to go on. */
export function explainPermission(text: DialogText): Promise<boolean> {
  return confirm(text, i18n.t('common.continue'), i18n.t('common.notNow'));
}
