export type Plan = 'monthly' | 'annual';

export interface Entitlement {
  pro: boolean;
  plan: Plan | null;
  expiresAt: number | null;
  checkedAt: number;
}
