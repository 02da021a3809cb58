import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';

const CLOSING_SWIPE_PT = 60;

type Props = {
  title: string;
  visible: boolean;
  /** Without it the sheet cannot be dismissed: the athlete must answer it. */
  onClose?: () => void;
  /** Runs once the sheet has slid away. */
  onHidden?: () => void;
  /**
   * For a sheet that is the whole of a modal route. It then opens no native modal of its own: iOS
   * refuses one while the route is being presented, and React Native does not try again.
   */
  inModalRoute?: boolean;
  /** Gives the full height to a child that scrolls by itself. */
  tall?: boolean;
  children: ReactNode;
};

/** The only user of react-native-modal, so that it can be replaced in one place. */
export function Sheet(props: Props) {
  // Most sheets are never opened, and should cost their screen nothing until then.
  const [wasOpened, setWasOpened] = useState(false);
  if (props.visible && !wasOpened) setWasOpened(true);
  return wasOpened && <Panel {...props} />;
}

function Panel({ title, visible, onClose, onHidden, inModalRoute, tall, children }: Props) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const room = height - insets.top - 24;
  const swipeDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onEnd(({ translationY }) => translationY > CLOSING_SWIPE_PT && onClose?.());

  return (
    <Modal
      isVisible={visible}
      coverScreen={!inModalRoute || Platform.OS === 'web'}
      aria-label={title}
      onBackdropPress={() => onClose?.()}
      onBackButtonPress={() => onClose?.()}
      onModalHide={() => onHidden?.()}
      deviceWidth={width}
      deviceHeight={height}
      animationInTiming={180}
      animationOutTiming={150}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.6}
      supportedOrientations={['portrait', 'landscape']}
      avoidKeyboard={!tall}
      statusBarTranslucent
      style={{ margin: 0, justifyContent: 'flex-end', alignItems: 'center' }}
    >
      {/* A modal is a separate window on Android, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ width: Math.min(width, 560) }}>
        <View
          className="rounded-t-3xl border border-b-0 border-line bg-page"
          style={{ maxHeight: room, height: tall ? room : undefined, paddingBottom: insets.bottom }}
        >
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false}>
              <View className="min-h-14 flex-row items-center pl-4 pr-2 pt-2">
                <Text variant="heading" role="heading" aria-level={2} className="flex-1">
                  {title}
                </Text>
                {onClose && <IconButton label="Close" icon={X} onPress={onClose} />}
              </View>
            </View>
          </GestureDetector>
          {tall ? (
            <View className="flex-1">{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-4 pb-4 pt-1">{children}</View>
            </ScrollView>
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
