import { useQuery } from '@tanstack/react-query';
import { documentQuery } from '@workout-timer/app-core/features/records/hooks/live-query';
import { attempt } from '@workout-timer/app-core/lib/attempt';
import { useEffect, useEffectEvent, useState } from 'react';
import { heartRate } from '../data/heart-rate';
import { addSample, pulseTally } from '../data/pulse-tally';
import { pulseOf } from '../domain/heart-rate-source';

/** The sensor reports changes only, so a fair average needs samples at a steady pace. */
const SAMPLE_EVERY_MS = 3_000;

const tallyQuery = documentQuery(pulseTally);

/** The live pulse. While `counts`, it goes into the run's average. */
export function useHeartRate(entryId: string, counts: boolean): number | undefined {
  const [bpm, setBpm] = useState<number>();
  useEffect(() => heartRate.listen((reading) => setBpm(pulseOf(reading))), []);

  const sample = useEffectEvent(() => {
    if (counts && bpm !== undefined) void attempt(() => addSample(entryId, bpm));
  });
  useEffect(() => {
    const sampling = setInterval(() => sample(), SAMPLE_EVERY_MS);
    return () => clearInterval(sampling);
  }, []);

  return bpm;
}

export function useAverageHeartRate(entryId: string) {
  const { data: tally, isPending } = useQuery(tallyQuery);
  const avgHR = tally?.entryId === entryId ? Math.round(tally.sum / tally.count) : undefined;
  return { isLoaded: !isPending, avgHR };
}
