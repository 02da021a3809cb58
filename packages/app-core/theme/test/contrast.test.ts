import { hex } from 'wcag-contrast';
import { palettes } from '../colors';

const textTones = ['ink', 'muted', 'rest', 'danger', 'gold', 'sky', 'pink', 'violet', 'orange'];

const pairs = [
  ...['bar', 'page', 'card', 'raised'].flatMap((ground) => textTones.map((tone) => [tone, ground])),
  ...['bar', 'page', 'card'].map((ground) => ['accent', ground]),
  ['on-accent', 'accent'],
  ['on-rest', 'rest'],
];

test.each(['light', 'dark'])('every text colour reaches 4.5:1 in the %s theme', (theme) => {
  const colors = palettes[theme];
  expect(pairs.filter(([tone, ground]) => hex(colors[tone], colors[ground]) < 4.5)).toEqual([]);
});
