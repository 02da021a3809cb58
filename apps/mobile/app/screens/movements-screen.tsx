import { useNavigation } from '@react-navigation/native';
import { movements } from '@workout-timer/catalog';
import { Screen } from '@/src/components/screen';
import { MovementList } from '@/src/features/movements/ui/movement-list';

export function MovementsScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="Movements" kind="tab" scroll={false}>
      <MovementList
        movements={movements}
        onPress={(movementId) => navigation.navigate('Movement', { movementId })}
      />
    </Screen>
  );
}
