import {
  Circle,
  drawAsImage,
  Fill,
  Group,
  Paragraph,
  RoundedRect,
  Skia,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { palettes } from '@workout-timer/app-core/theme/colors';
import type { CardLine, CardText } from '../../share-card/domain/card-text';
import { cardFonts } from './card-fonts';

// In points. The picture is 1080 pixels wide and square, or taller when the workout needs it.
const SCALE = 3;
const WIDTH = 360;
const MIN_HEIGHT = WIDTH;
const MARGIN = 24;
const PANEL_PADDING = 16;
const GAP = 20;

/** The card leaves the app, so it looks the same whatever the phone's theme. */
const colors = palettes.dark;

const styles = {
  date: { family: 'Inter_600SemiBold', size: 12, color: colors.muted, above: 0 },
  title: { family: 'Inter_700Bold', size: 28, color: colors.ink, above: 2 },
  time: { family: 'Inter_700Bold', size: 60, color: colors.accent, above: 2 },
  count: { family: 'Inter_700Bold', size: 30, color: colors.accent, above: 8 },
  division: { family: 'Inter_600SemiBold', size: 14, color: colors.ink, above: 4 },
  record: { family: 'Inter_700Bold', size: 14, color: colors.gold, above: 4 },
  heading: { family: 'Inter_700Bold', size: 15, color: colors.violet, above: 10 },
  work: { family: 'Inter_400Regular', size: 14, color: colors.ink, above: 5 },
  aside: { family: 'Inter_400Regular', size: 12, color: colors.muted, above: 8 },
  brand: { family: 'Inter_600SemiBold', size: 11, color: colors.muted, above: 0 },
} satisfies Record<CardLine['style'], unknown>;

/** Wraps each line to the card's width less `inset`, and stacks them from `top` down. */
function stack(lines: CardLine[], top: number, inset: number, fonts: SkTypefaceFontProvider) {
  const width = WIDTH - 2 * inset;
  let bottom = top;
  const text = lines.map((line, index) => {
    const { family, size, color, above } = styles[line.style];
    const paragraph = Skia.ParagraphBuilder.Make({}, fonts)
      .pushStyle({ fontFamilies: [family], fontSize: size, color: Skia.Color(color) })
      .addText(line.text)
      .build();
    paragraph.layout(width);
    const y = bottom + (index === 0 ? 0 : above);
    bottom = y + paragraph.getHeight();
    return <Paragraph key={index} paragraph={paragraph} x={inset} y={y} width={width} />;
  });
  return { text, bottom };
}

export type CardImage = { uri: string; aspectRatio: number };

export async function drawCard(card: CardText): Promise<CardImage> {
  const fonts = await cardFonts();
  const result = stack(card.result, MARGIN, MARGIN, fonts);
  const panelTop = result.bottom + GAP;
  const workout = stack(card.workout, panelTop + PANEL_PADDING, MARGIN + PANEL_PADDING, fonts);
  const panelBottom = workout.bottom + PANEL_PADDING;
  const height = Math.ceil(Math.max(MIN_HEIGHT, panelBottom + 2 * GAP + 12));
  const footer = stack(card.footer, height - GAP - 14, MARGIN, fonts);

  const image = await drawAsImage(
    <Group transform={[{ scale: SCALE }]}>
      <Fill color={colors.bar} />
      <Group style="stroke" color={colors.accent} opacity={0.14}>
        <Circle cx={WIDTH - 12} cy={28} r={84} strokeWidth={26} />
        <Circle cx={WIDTH - 12} cy={28} r={44} strokeWidth={8} />
      </Group>
      <RoundedRect
        x={MARGIN}
        y={panelTop}
        width={WIDTH - 2 * MARGIN}
        height={panelBottom - panelTop}
        r={16}
        color={colors.card}
      />
      {result.text}
      {workout.text}
      {footer.text}
    </Group>,
    { width: WIDTH * SCALE, height: height * SCALE },
  );
  if (!image) throw new Error('Skia drew no image.');
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  return { uri, aspectRatio: WIDTH / height };
}
