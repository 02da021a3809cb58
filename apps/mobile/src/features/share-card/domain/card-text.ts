import {
  boardOf,
  formatScore,
  scoreKindOf,
  type LogEntry,
  type WeightUnit,
} from '@workout-timer/catalog';
import { localDayOf } from '@workout-timer/logbook';
import { divisionOf, liftedText, longDay } from '../../log/domain/entry-text';

type ResultStyle = 'date' | 'title' | 'time' | 'count' | 'division' | 'record';
export type CardLine = {
  text: string;
  style: ResultStyle | 'heading' | 'work' | 'aside' | 'brand';
};
export type CardText = Record<'result' | 'workout' | 'footer', CardLine[]>;

const lines = (style: CardLine['style'], ...texts: (string | undefined | false)[]): CardLine[] =>
  texts.flatMap((text) => (text ? [{ text, style }] : []));

/** What a share card says. The athlete's notes are private, and stay off it. */
export function cardTextOf(entry: LogEntry, weightUnit: WeightUnit, showsPR: boolean): CardText {
  const plan = entry.planSnapshot;
  const { title, sections } = boardOf(plan, { weightUnit, loadStandard: plan.loadStandard });
  const lifted = !entry.rx && entry.loads?.map((load) => liftedText(load, weightUnit)).join(', ');
  return {
    result: [
      ...lines('date', longDay(localDayOf(entry))),
      ...lines('title', title),
      ...lines(scoreKindOf(plan) === 'time' ? 'time' : 'count', formatScore(entry)),
      ...lines('division', divisionOf(entry) + (entry.partial ? ' · Ended early' : '')),
      ...lines('record', entry.isPR && showsPR && 'Personal record'),
    ],
    workout: [
      ...sections.flatMap((section) => [
        ...lines('heading', section.heading),
        ...lines('work', ...section.lines.map((line) => line.text)),
        ...lines('aside', section.restText),
      ]),
      ...lines('aside', lifted && `Done with ${lifted}`),
    ],
    footer: lines('brand', 'Workout Timer Generator'),
  };
}
