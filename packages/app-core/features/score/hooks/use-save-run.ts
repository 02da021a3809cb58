import { useMutation } from '@tanstack/react-query';
import type { LogEntry, RunCheckpoint } from '@workout-timer/catalog';
import { attempt } from '../../../lib/attempt';
import { useSaveEntry } from '../../records/hooks/use-log';
import { useProfile } from '../../records/hooks/use-profile';
import { useRunStore } from '../../run/hooks/use-run-store';
import { scoreDraft } from '../data/score-draft';
import { entryOfRun, type Recorder } from '../domain/entry-of-run';
import { useKeptTyping } from './use-kept-typing';
import { useScoreForm } from './use-score-form';

type Options = Recorder & { onSaved: (entry: LogEntry) => void; onDiscarded: () => void };

/**
 * The score form of a run that has ended, and the two ways to leave it. The active run is cleared
 * just before either callback, so keep the caller mounted until then.
 */
export function useSaveRun(checkpoint: RunCheckpoint, options: Options) {
  const { onSaved, onDiscarded, device, avgHR } = options;
  const { weightUnit } = useProfile();
  const score = useScoreForm(entryOfRun(checkpoint, weightUnit, { device, avgHR }));
  useKeptTyping(score);
  const saveEntry = useSaveEntry();
  const store = useRunStore();

  async function forgetRun() {
    // Another browser tab may have saved this run already and started the next.
    if (store.getStatus().checkpoint?.entryId === checkpoint.entryId) await store.clear();
    void attempt(scoreDraft.remove);
  }

  const saving = useMutation({
    // In this order a kill at any point leaves the run, the entry or both, which share one id.
    async mutationFn(entry: LogEntry) {
      await saveEntry.mutateAsync(entry);
      void forgetRun();
    },
    onSuccess: (_, entry) => onSaved(entry),
  });

  return {
    score,
    save: score.form.handleSubmit((entry) => saving.mutate(entry)),
    isSaving: saving.isPending,
    saveError: saving.error?.message,
    discard: () => forgetRun().then(onDiscarded),
  };
}
