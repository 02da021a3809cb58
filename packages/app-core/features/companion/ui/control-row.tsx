import type { ClockFace } from '@workout-timer/clock';
import { Button } from '../../../components/button';
import { controlsOf, type Control } from '../../run/domain/controls';
import { useRunStore } from '../../run/hooks/use-run-store';
import { firstFocus } from './first-focus';

/** The phone's clock controls as plain buttons, the main one first. */
export function ControlRow({ face, className }: { face: ClockFace; className?: string }) {
  const { tap } = useRunStore();
  const { main, finish, others } = controlsOf(face);
  const controls: Control[] = [main, ...(finish ? [finish] : []), ...others];

  // Never disabled, or a remote would lose its focus. The clock ignores a tap that does not count.
  return controls.map(({ action, label, disabled }, index) => (
    <Button
      key={index === 0 ? 'main' : action}
      label={label}
      variant={index === 0 && !disabled ? 'primary' : 'secondary'}
      className={`${disabled ? 'opacity-60' : 'opacity-100'} ${className ?? ''}`}
      onPress={() => action !== 'score' && !disabled && tap(action)}
      {...(index === 0 && firstFocus)}
    />
  ));
}
