import { Icon } from '@workout-timer/app-core/components/icon';
import { Text } from '@workout-timer/app-core/components/text';
import type { Offer } from '@workout-timer/app-core/features/billing/domain/billing';
import type { Product } from '@workout-timer/catalog';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Platform, Pressable, View } from 'react-native';
import { productText } from '../domain/membership-text';

type Props = { offers: readonly Offer[]; chosen: Product; onChoose: (product: Product) => void };

export function OfferList({ offers, chosen, onChoose }: Props) {
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2">
      {offers.map(({ product, price }) => {
        const { name, period } = productText[product];
        const isChosen = product === chosen;
        // Google Play cannot share an in-app purchase with family.
        const isShared = product === 'lifetime' && Platform.OS === 'ios';
        const terms = `${price} ${period}${isShared ? ', shared with your family' : ''}`;
        return (
          <Pressable
            key={product}
            role="radio"
            aria-label={`${name}, ${terms}`}
            aria-checked={isChosen}
            onPress={() => onChoose(product)}
            className={`min-h-12 flex-row items-center gap-3 rounded-2xl border px-3 py-2 active:opacity-60 ${isChosen ? 'border-accent bg-raised' : 'border-line bg-card'}`}
          >
            <Icon of={isChosen ? CircleCheck : Circle} tone={isChosen ? 'accent' : 'muted'} />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="strong">{name}</Text>
              <Text variant="small">{terms}</Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
