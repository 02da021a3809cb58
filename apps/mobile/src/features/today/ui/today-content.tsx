import { Deferred } from '@workout-timer/app-core/components/deferred';
import { EmptyState } from '@workout-timer/app-core/components/empty-state';
import { Notice } from '@workout-timer/app-core/components/notice';
import Dices from 'lucide-react-native/icons/dices';
import { Page } from '@/src/components/screen';
import type { Posture } from '@/src/features/posture/domain/posture';
import type { Today } from '../hooks/use-today';
import { EquipmentCard } from './equipment-card';
import { PlanCard } from './plan-card';
import { WaitingClock } from './waiting-clock';
import { WishesCard } from './wishes-card';

/** Today's cards, in the order and columns that suit how the phone is held. */
export function TodayContent({ today, layout }: { today: Today; layout: Posture['layout'] }) {
  const { plan } = today;
  const wishes = <WishesCard wishes={today.wishes} wish={today.wish} />;
  const equipment = plan && (
    <Deferred>
      <EquipmentCard plan={plan} onExclude={today.exclude} />
    </Deferred>
  );
  const workout = plan ? (
    <>
      {today.isOutdated && (
        <Notice message="This plan no longer matches your level, loads or equipment. Build a new one." />
      )}
      <PlanCard
        plan={plan}
        done={today.result}
        canSwap={layout !== 'cover'}
        onRegenerate={today.regenerate}
        onSwap={today.swap}
      />
    </>
  ) : (
    <EmptyState icon={Dices} title="Spin to build today's workout." />
  );

  if (layout === 'book') {
    return (
      <>
        <Page>{workout}</Page>
        <Page>
          {wishes}
          {equipment}
          {plan && <WaitingClock plan={plan} />}
        </Page>
      </>
    );
  }

  return (
    <Page>
      {layout !== 'cover' && wishes}
      {workout}
      {equipment}
      {layout === 'cover' && wishes}
    </Page>
  );
}
