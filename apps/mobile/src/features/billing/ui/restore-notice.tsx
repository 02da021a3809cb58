import { Notice } from '@workout-timer/app-core/components/notice';
import type { useRestorePurchases } from '@workout-timer/app-core/features/billing/hooks/use-entitlement';

export function RestoreNotice({ restore }: { restore: ReturnType<typeof useRestorePurchases> }) {
  if (restore.error) return <Notice kind="error" message={restore.error.message} />;
  if (!restore.data) return null;
  return restore.data.active ? (
    <Notice kind="success" message="Your membership is restored." />
  ) : (
    <Notice message="No active purchase was found." />
  );
}
