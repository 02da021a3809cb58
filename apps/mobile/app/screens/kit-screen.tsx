import { Notice } from '@workout-timer/app-core/components/notice';
import { Screen } from '@/src/components/screen';
import { useSavingAthleteForm } from '@/src/features/profile/hooks/use-athlete-form';
import { KitFields } from '@/src/features/profile/ui/kit-fields';

export function KitScreen() {
  const { control, error } = useSavingAthleteForm();
  return (
    <Screen
      title="Equipment and skills"
      footer={error && <Notice kind="error" message={error.message} />}
    >
      <KitFields control={control} />
    </Screen>
  );
}
