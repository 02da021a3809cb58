import { Card } from '@workout-timer/app-core/components/card';
import { IconButton } from '@workout-timer/app-core/components/icon-button';
import type { ScoreForm } from '@workout-timer/app-core/features/score/hooks/use-score-form';
import { ScoreInputWithKeys } from '@workout-timer/app-core/features/score/ui/score-input';
import { localDayOf, parseDay, shiftDay } from '@workout-timer/logbook';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useWatch } from 'react-hook-form';
import { longDay } from '../domain/entry-text';

/** Most corrections are a day or two, so those take a tap each. Any other day can be typed. */
export function DateInput({ form, entry }: ScoreForm) {
  const typed = parseDay(useWatch({ control: form.control, name: 'date' }));
  const day = typed.ok ? typed.value : localDayOf(entry);
  const step = (days: number) =>
    form.setValue('date', shiftDay(day, days), { shouldDirty: true, shouldValidate: true });
  return (
    <Card>
      <ScoreInputWithKeys
        form={form}
        name="date"
        label="Date"
        hint={typed.ok ? longDay(day) : 'Year, month, day, as in 20270131'}
      >
        <IconButton label="Day before" icon={ChevronLeft} onPress={() => step(-1)} />
        <IconButton label="Day after" icon={ChevronRight} onPress={() => step(1)} />
      </ScoreInputWithKeys>
    </Card>
  );
}
