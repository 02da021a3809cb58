/** Keeps a load or a height in one piece when its line wraps: "2 × 17.5 kg", "24 in". */
export const unbroken = (line: string): string =>
  line.replace(/(\d+ × )?[\d./]+ (kg|lb|in|ft)\b/g, (figure) => figure.replaceAll(' ', '\u00a0'));
