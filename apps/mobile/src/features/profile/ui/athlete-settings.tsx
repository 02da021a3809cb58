import { useNavigation } from '@react-navigation/native';
import { Card } from '@workout-timer/app-core/components/card';
import { Notice } from '@workout-timer/app-core/components/notice';
import { SettingRow } from '@workout-timer/app-core/components/setting-row';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { countOf } from '@workout-timer/catalog';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useSavingAthleteForm } from '../hooks/use-athlete-form';
import { ScalingFields } from './scaling-fields';

export function AthleteSettings() {
  const navigation = useNavigation();
  const { equipment, skills } = useProfile();
  const { control, error } = useSavingAthleteForm();
  const kit = equipment.length > 0 ? countOf(equipment.length, 'item') : 'Bodyweight only';

  return (
    <>
      <Card>
        <SettingRow
          label="Equipment and skills"
          hint={`${kit}, ${countOf(skills.length, 'skill')}`}
          icon={Dumbbell}
          onPress={() => navigation.navigate('Kit')}
        />
      </Card>
      <ScalingFields control={control} />
      {error && <Notice kind="error" message={error.message} />}
    </>
  );
}
