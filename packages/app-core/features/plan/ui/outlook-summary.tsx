import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/badge';
import type { Outlook } from '../hooks/use-outlook';

/** The estimate and its range. Children are further badges. */
export function OutlookSummary({ outlook, children }: { outlook: Outlook; children?: ReactNode }) {
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5">
      <Badge icon={Timer} label={outlook.estimate} />
      {outlook.range !== undefined && <Badge icon={Gauge} label={outlook.range} />}
      {children}
    </View>
  );
}
