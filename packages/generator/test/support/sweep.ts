import { generatePlan } from '../../src';
import { brokenRules } from './hard-rules';
import { fingerprint } from './measure';
import { preferences } from './preferences';
import { plansFor, sweepRequest } from './requests';

/** Runs `count` varied requests: every failure, and the share of plans that keep each preference. */
export function sweep(count: number, first = 0) {
  const failures: string[] = [];
  const verdicts = new Map(Object.keys(preferences).map((name) => [name, [] as boolean[]]));
  for (let index = first; index < first + count; index++) {
    const request = sweepRequest(index);
    const result = generatePlan(request);
    const broken = result.ok ? brokenRules(result.plan, request) : [result.message];
    failures.push(...broken.map((rule) => `request ${index}: ${rule}`));
    for (const [name, holds] of Object.entries(preferences)) {
      const verdict = result.ok ? holds(result.plan, request) : undefined;
      if (verdict !== undefined) verdicts.get(name)?.push(verdict);
    }
  }
  const kept = [...verdicts].map(
    ([name, all]) => [name, all.filter(Boolean).length / all.length] as const,
  );
  return { failures, kept: Object.fromEntries(kept) };
}

/** How many of 1,000 spins at 20 minutes differ, and the share that each format takes. */
export function variety(changes: Parameters<typeof plansFor>[1]) {
  const plans = plansFor(1000, changes);
  const formats: Record<string, number> = {};
  for (const { format } of plans) formats[format] = (formats[format] ?? 0) + 1;
  return { different: new Set(plans.map(fingerprint)).size, formats };
}
