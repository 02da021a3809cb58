import { Button } from '@workout-timer/app-core/components/button';
import { Loading } from '@workout-timer/app-core/components/loading';
import { Notice } from '@workout-timer/app-core/components/notice';
import type { LogEntry } from '@workout-timer/catalog';
import { Image } from 'expo-image';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/src/components/screen';
import { useShareCard } from '../hooks/use-share-card';

export function ShareCard({ entry }: { entry: LogEntry }) {
  const { image, description, sharing } = useShareCard(entry);
  const view = useRef<View>(null);
  const [shownUri, setShownUri] = useState<string>();
  const card = image.data;

  return (
    <Screen
      title="Share Card"
      footer={
        <>
          {sharing.error && (
            <Notice kind="error" message={`The card was not shared. ${sharing.error.message}`} />
          )}
          <Button
            variant="primary"
            label="Share"
            icon={Share}
            busy={sharing.isPending}
            disabled={!card || card.uri !== shownUri}
            onPress={() => card && sharing.mutate({ uri: card.uri, view })}
          />
        </>
      }
    >
      {image.isPending && <Loading label="Drawing your card" />}
      {image.isError && (
        <Notice kind="error" message="The card could not be drawn.">
          <Button label="Try again" onPress={() => image.refetch()} />
        </Notice>
      )}
      {card && (
        // The corners are rounded outside the captured view, so that the picture keeps square ones.
        <View className="w-full max-w-[420px] self-center overflow-hidden rounded-2xl border border-line">
          <View ref={view} collapsable={false}>
            <Image
              source={{ uri: card.uri }}
              accessible
              accessibilityLabel={description}
              cachePolicy="none"
              style={{ width: '100%', aspectRatio: card.aspectRatio }}
              onDisplay={() => setShownUri(card.uri)}
            />
          </View>
        </View>
      )}
    </Screen>
  );
}
