import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useColors, type Tone } from '../theme/colors';

type Props = { of: LucideIcon; tone?: Tone; size?: number };

/** Decorative: the control that holds it carries the label. */
export const Icon = memo(function Icon({ of: Glyph, tone = 'ink', size = 20 }: Props) {
  return <Glyph color={useColors()[tone]} size={size} style={{ flexShrink: 0 }} aria-hidden />;
});
