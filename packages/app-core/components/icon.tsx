import type { LucideIcon } from 'lucide-react-native';
import { useColors, type Tone } from '../theme/colors';

type Props = { of: LucideIcon; tone?: Tone; size?: number };

/** Decorative: the control that holds it carries the label. */
export function Icon({ of: Glyph, tone = 'ink', size = 20 }: Props) {
  return <Glyph color={useColors()[tone]} size={size} style={{ flexShrink: 0 }} aria-hidden />;
}
