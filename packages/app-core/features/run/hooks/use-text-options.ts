import type { TextOptions } from '@workout-timer/catalog';
import { useProfile } from '../../records/hooks/use-profile';

export function useTextOptions(): TextOptions {
  const { weightUnit, loadStandard } = useProfile();
  return { weightUnit, loadStandard };
}
