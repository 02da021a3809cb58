import { Button } from '@workout-timer/app-core/components/button';
import { Card } from '@workout-timer/app-core/components/card';
import { Loading } from '@workout-timer/app-core/components/loading';
import { Notice } from '@workout-timer/app-core/components/notice';
import { Text } from '@workout-timer/app-core/components/text';
import { useIsUnlocked } from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import { useLoadTrend } from '@workout-timer/app-core/features/records/hooks/use-log';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { formatLoad, movementById } from '@workout-timer/catalog';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { Stat } from '../../log/ui/stat';
import { LoadChart } from './load-chart';

/** More dots than this run together on a phone. */
const CHARTED_DAYS = 40;

type Props = { movementId: string };

/** The loads used for a movement over time. It shows nothing for a movement that takes no load. */
export function JournalCard({ movementId }: Props) {
  const navigation = useNavigation();
  const isUnlocked = useIsUnlocked('journal');
  if (!movementById(movementId)?.implement) return null;
  if (isUnlocked) {
    return (
      <Card title="Weight journal">
        <Journal movementId={movementId} />
      </Card>
    );
  }
  return (
    <Card
      title="Weight journal"
      hint="Your loads are already being recorded. Members see the trend."
    >
      <Button
        label="Unlock the journal"
        icon={Lock}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}

function Journal({ movementId }: Props) {
  const { data: points, error } = useLoadTrend(movementId);
  const { weightUnit } = useProfile();

  if (error) return <Notice kind="error" message={error.message} />;
  if (!points) return <Loading label="Loading your loads" />;
  const latest = points.at(-1);
  if (!latest) return <Text tone="muted">No loads yet. Score a workout with this movement.</Text>;

  const bestKg = points.reduce((best, { loadKg }) => Math.max(best, loadKg), 0);
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Stat label="Heaviest" value={formatLoad(bestKg, weightUnit)} icon={Trophy} tone="gold" />
        <Stat
          label="Latest"
          value={formatLoad(latest.loadKg, weightUnit)}
          icon={TrendingUp}
          tone="sky"
        />
      </View>
      <LoadChart points={points.slice(-CHARTED_DAYS)} unit={weightUnit} />
      <Text variant="small" tone="muted">
        Each dot is a day’s heaviest load, in {weightUnit}.
        {points.length > 1 && ' The line is the trend.'}
      </Text>
    </>
  );
}
