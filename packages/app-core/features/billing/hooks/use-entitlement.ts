import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { documentQuery } from '../../records/hooks/live-query';
import { billing } from '../data/billing';
import { entitlementDocument } from '../data/entitlement-document';
import type { Feature } from '../domain/gates';

const entitlementQuery = documentQuery(entitlementDocument);

/** Its data is null until something has been bought. */
export const useEntitlement = () => useQuery(entitlementQuery);

/** One membership opens every paid feature. No feature means free. */
export function useUnlocks(): (feature: Feature | undefined) => boolean {
  const isMember = useEntitlement().data?.active === true;
  return (feature) => feature === undefined || isMember;
}

export const useIsUnlocked = (feature: Feature | undefined): boolean => useUnlocks()(feature);

/** Mount once per app: listens to the store, and asks it again at launch and on each return. */
export function useEntitlementChecks(): void {
  useEntitlement();
  useEffect(() => {
    const stopListening = billing.listen?.();
    // It fails only when storage does, which the screens that read storage report.
    const check = () => void billing.getEntitlement().catch(() => undefined);
    check();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => {
      stopListening?.();
      appState.remove();
    };
  }, []);
}

export const useOffers = () => useQuery({ queryKey: ['offers'], queryFn: billing.getProducts });

export const usePurchase = () => useMutation({ mutationFn: billing.purchase });

export const useRestorePurchases = () => useMutation({ mutationFn: billing.restore });
