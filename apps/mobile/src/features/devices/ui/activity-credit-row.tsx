import { useMutation, useQuery } from '@tanstack/react-query';
import { Notice } from '@workout-timer/app-core/components/notice';
import { SwitchRow } from '@workout-timer/app-core/components/switch-row';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useGate } from '@/src/features/billing/hooks/use-gate';
import type { ActivityCredit } from '../domain/activity-credit';

/** The switch shows the system's permission, so the two cannot disagree. */
export function ActivityCreditRow({ credit }: { credit: ActivityCredit }) {
  const gate = useGate();
  const { data: isAllowed = false, refetch } = useQuery({
    queryKey: ['activity-credit'],
    queryFn: credit.isAllowed,
  });
  const consent = useMutation({ mutationFn: credit.changeConsent, onSuccess: () => refetch() });
  useEffect(() => {
    const appState = AppState.addEventListener('change', () => void refetch());
    return () => appState.remove();
  }, [refetch]);

  return (
    <>
      <SwitchRow
        label="Activity credit"
        hint="Adds watch workouts to Health Connect"
        icon={HeartPulse}
        value={isAllowed}
        onChange={(on) => gate(on ? 'watch' : undefined, () => consent.mutate())}
      />
      {consent.error && <Notice kind="error" message={consent.error.message} />}
    </>
  );
}
