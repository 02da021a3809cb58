import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { EndQuestion } from '@workout-timer/app-core/features/run/hooks/use-end-question';
import { useRunStore } from '@workout-timer/app-core/features/run/hooks/use-run-store';
import { isOver, type ClockFace } from '@workout-timer/clock';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Long enough to see the final time, and for a last hurried tap not to land on Save. */
const FINISH_SHOWN_MS = 800;

/** Leads on to Score when the run ends, leaves when it is gone, and lets nothing else leave. */
export function useClockNavigation(face: ClockFace | undefined, question: EndQuestion) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const store = useRunStore();
  const state = face?.state;
  const hasEnded = face !== undefined && isOver(face);

  // Once for each ending, so that coming back from Score stays here, where Undo is.
  const hasOpenedScore = useRef(false);
  useEffect(() => {
    if (!hasEnded) hasOpenedScore.current = false;
    if (!isFocused && hasEnded) hasOpenedScore.current = true;
    if (!hasEnded || hasOpenedScore.current || question.isOpen) return;
    if (state !== 'finished') return navigation.navigate('Score');
    const timer = setTimeout(() => navigation.navigate('Score'), FINISH_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [hasEnded, isFocused, navigation, question.isOpen, state]);

  useEffect(() => {
    if (isFocused && state === undefined) navigation.goBack();
  }, [isFocused, navigation, state]);

  const onBack = useEffectEvent(() => (hasEnded ? navigation.navigate('Score') : question.ask()));
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!navigation.isFocused() || !store.getStatus().checkpoint) return;
        event.preventDefault();
        onBack();
      }),
    [navigation, store],
  );
}
