import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@workout-timer/app-core/components/icon-button';
import { Notice } from '@workout-timer/app-core/components/notice';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { View } from 'react-native';
import { Screen } from '@/src/components/screen';
import { usePosture } from '@/src/features/posture/hooks/use-posture';
import { useToday } from '@/src/features/today/hooks/use-today';
import { MainActions } from '@/src/features/today/ui/main-actions';
import { TodayContent } from '@/src/features/today/ui/today-content';

export function TodayScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const { layout, sideBar } = usePosture();
  const actions = <MainActions today={today} inSideBar={sideBar} />;
  const error = today.error !== undefined && <Notice kind="error" message={today.error} />;

  return (
    <Screen
      title="Today"
      kind="tab"
      scroll={false}
      actions={
        <IconButton
          label="Saved plans"
          icon={Bookmark}
          onPress={() => navigation.navigate('SavedPlans')}
        />
      }
      footer={
        sideBar ? (
          error
        ) : (
          <>
            {error}
            {actions}
          </>
        )
      }
    >
      <View className="flex-1 flex-row">
        <TodayContent today={today} layout={layout} />
        {sideBar && actions}
      </View>
    </Screen>
  );
}
