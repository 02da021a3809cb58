import type { Entitlement, Product } from '@workout-timer/catalog';
import { format } from 'date-fns/format';

export const productText: Record<Product, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'a month' },
  yearly: { name: 'Yearly', period: 'a year' },
  lifetime: { name: 'Lifetime', period: 'once' },
};

export function membershipStatus(entitlement: Entitlement | null | undefined): string {
  if (!entitlement?.product)
    return 'Free plan. The generator, the clock and the log are yours to keep.';
  const { active, product, expiresAt } = entitlement;
  if (!active) return 'Your membership has ended. Your data is still here to read and export.';
  const until = expiresAt ? `, paid until ${format(expiresAt, 'd MMM yyyy')}` : '';
  return `${productText[product].name} membership${until}.`;
}
