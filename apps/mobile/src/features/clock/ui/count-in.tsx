import { Text } from '@workout-timer/app-core/components/text';
import { phaseLooks } from '@workout-timer/app-core/features/run/domain/phase-look';
import { CountInDial } from '@workout-timer/app-core/features/run/ui/count-in-dial';
import { WorkList } from '@workout-timer/app-core/features/run/ui/work-list';
import { ScrollView, View } from 'react-native';
import { pauseControl } from '@workout-timer/app-core/features/run/domain/controls';
import type { DisplayProps } from './clock-display';
import { ClockHeader } from './clock-header';
import { ControlButton } from './control-button';
import { RunNotices } from '@workout-timer/app-core/features/run/ui/run-notices';

/** The header, the word and Pause. */
const AROUND_WORK_PT = 210;

/** The whole screen counts down to the start, and shows what to get ready for. */
export function CountIn({ face, header, width, height }: DisplayProps) {
  const { word, digits } = phaseLooks[face.state];
  // A cover screen is nearly square, and has no room for the work list under the dial.
  const isWide = width > height * 0.9;
  const size = isWide ? Math.min(width / 2, height - 72) : Math.min(width, height * 0.44);
  return (
    <View className="flex-1 gap-2">
      <ClockHeader {...header} />
      <View className={`flex-1 gap-2 ${isWide ? 'flex-row' : ''}`}>
        <View className={`items-center justify-center ${isWide ? 'flex-1' : ''}`}>
          <CountInDial face={face} size={size} />
        </View>
        <View className="flex-1 gap-2">
          <ScrollView tabIndex={0} contentContainerClassName="grow justify-center gap-2">
            <Text
              variant="display"
              tone={digits}
              role="status"
              aria-live="polite"
              maxFontSizeMultiplier={1.2}
              className="text-center uppercase"
              style={{ fontSize: Math.min(44, size / 7) }}
            >
              {word}
            </Text>
            <WorkList
              face={face}
              fitTo={{
                width: isWide ? width / 2 : width,
                height: height - AROUND_WORK_PT - (isWide ? 0 : size),
              }}
            />
          </ScrollView>
          <RunNotices />
          <View className="h-20 flex-row">
            <ControlButton control={pauseControl(face)} />
          </View>
        </View>
      </View>
    </View>
  );
}
