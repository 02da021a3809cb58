// Fits the paces, writes them to the catalog and prints how well they do. See docs/calibration.md.
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { crossValidate } from './cross-validate';
import { readEvidence } from './evidence';
import { fitPaces, modelOf, PLAIN_FORMULA, type Fit } from './fit';
import { referenceOf } from './references';
import { hitCount, percent, referenceTable } from './report';

const OUTPUT = 'packages/catalog/src/calibrated';

function rounded<T extends Record<string, number>>(figures: T): T {
  const entries = Object.entries(figures).map(([key, value]) => [
    key,
    Number(value.toPrecision(3)),
  ]);
  return Object.fromEntries(entries) as T;
}

async function writeModule(name: string, source: string) {
  const filepath = path.join(OUTPUT, name);
  const text = `// Written by \`npm run calibrate\`. Do not edit.\n${source}`;
  writeFileSync(filepath, await format(text, { ...(await resolveConfig(filepath)), filepath }));
}

async function calibrate(folder: string) {
  const evidence = readEvidence(folder);
  const exact = fitPaces(evidence);
  const fit: Fit = { ...exact, paces: rounded(exact.paces), pacing: rounded(exact.pacing) };
  const model = modelOf(fit);

  await writeModule(
    'paces.ts',
    `
    /** Seconds per rep, metre or calorie for an intermediate athlete in a 15-minute block. */
    export const paces = ${JSON.stringify(fit.paces)};

    /** The terms that all movements share. */
    export const pacing = ${JSON.stringify(fit.pacing)};`,
  );
  const rows = evidence.references.map(
    (row) => `  '${row.id}': ${JSON.stringify(referenceOf(model, row, evidence.spread))},`,
  );
  await writeModule(
    'references.ts',
    `import type { Reference } from '../benchmarks/types';

    // prettier-ignore
    export const references = {\n${rows.join('\n')}\n} satisfies Record<string, Reference>;`,
  );

  console.log(referenceTable(model, evidence.references));
  console.log('\nShared terms', fit.pacing, `logged athlete ${fit.athleteFactor.toFixed(2)}\n`);
  const guides = evidence.references.filter((row) => row.evidence === 'guide');
  const measured = evidence.references.filter((row) => row.evidence !== 'guide');
  const contenders = [
    { name: 'predictSec', model, fixed: {} },
    {
      name: 'Plain formula, refitted',
      model: modelOf(fitPaces(evidence, PLAIN_FORMULA)),
      fixed: PLAIN_FORMULA,
    },
  ];
  for (const { name, model, fixed } of contenders) {
    const { median, within20 } = crossValidate(evidence, fixed);
    console.log(
      `${name}: within 10% of ${hitCount(model, measured)} measured references and ${hitCount(model, guides)} guide bands.`,
      `Cross-validated on ${evidence.logged.length} workouts: median error ${percent(median)}, ${percent(within20)} within 20%.`,
    );
  }
}

const folder = process.argv[2] ?? '../shared/data';
if (existsSync(folder)) {
  void calibrate(folder);
} else {
  console.error(`No results in ${folder}. Pass their folder: npm run calibrate -- <folder>`);
  process.exitCode = 1;
}
