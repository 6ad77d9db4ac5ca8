import type { tabs as onPhones } from './tabs';

export const tabs: typeof onPhones = {
  isHeldByAnother: (error) => /NoModificationAllowed|InvalidState/.test(String(error)),
  reload: () => window.location.reload(),
};
