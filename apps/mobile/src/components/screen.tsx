import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@workout-timer/app-core/components/icon-button';
import { Text } from '@workout-timer/app-core/components/text';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFieldInView } from './use-field-in-view';

type Props = {
  title: string;
  /** A tab has the tab bar below it; a pushed screen has a back button; a plain one has neither. */
  kind?: 'tab' | 'pushed' | 'plain';
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** Pinned under the content, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** False when the child is a list or otherwise scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
};

export function Screen({
  title,
  kind = 'pushed',
  actions,
  footer,
  scroll = true,
  children,
}: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottom = kind === 'tab' ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="border-b border-line bg-bar" style={{ ...sides, paddingTop: insets.top }}>
        <View className="min-h-14 flex-row items-center px-2">
          {kind === 'pushed' && (
            <IconButton label="Back" icon={ArrowLeft} onPress={() => navigation.goBack()} />
          )}
          <Text
            variant={kind === 'pushed' ? 'heading' : 'title'}
            role="heading"
            aria-level={1}
            className="flex-1 px-2 py-1"
          >
            {title}
          </Text>
          {actions}
        </View>
      </View>
      <View className="flex-1 bg-page" style={{ ...sides, paddingBottom: footer ? 0 : bottom }}>
        {scroll ? <Page>{children}</Page> : children}
      </View>
      {footer ? (
        <View className="border-t border-line bg-bar" style={{ ...sides, paddingBottom: bottom }}>
          <View className="w-full max-w-[720px] gap-2 self-center px-4 py-3">{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** A scrolling column of cards, kept to a readable width. */
export function Page({ children }: { children: ReactNode }) {
  const { content, scrollProps } = useFieldInView();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={{ flex: 1 }}
      {...scrollProps}
    >
      <View ref={content} className="w-full max-w-[720px] gap-3 self-center p-4">
        {children}
      </View>
    </ScrollView>
  );
}
