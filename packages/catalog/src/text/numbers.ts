const twoDigits = (value: number) => String(value).padStart(2, '0');

/** 4:30, or 1:02:03 from an hour up. */
export function formatDuration(sec: number): string {
  const whole = Math.round(sec);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(whole % 60)}`;
}

/** "1 round", "5 rounds". */
export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
