import { Button } from '@workout-timer/app-core/components/button';
import { Card } from '@workout-timer/app-core/components/card';
import { Notice } from '@workout-timer/app-core/components/notice';
import { Sheet } from '@workout-timer/app-core/components/sheet';
import { Text } from '@workout-timer/app-core/components/text';
import type { ImportPlan } from '@workout-timer/logbook';
import { importSummary, skippedText } from '../domain/import-summary';

type Props = { plan: ImportPlan; onConfirm: () => void; onCancel: () => void };

export function ImportPreview({ plan, onConfirm, onCancel }: Props) {
  const exportedOn = new Date(plan.exportedAt).toLocaleDateString(undefined, { dateStyle: 'long' });
  return (
    <Sheet title="Import this backup?" visible onClose={onCancel}>
      <Text tone="muted">Made on {exportedOn}. Importing it will:</Text>
      <Card>
        {importSummary(plan).map((line) => (
          <Text key={line}>{line}</Text>
        ))}
      </Card>
      {plan.unreadableCount > 0 && <Notice kind="error" message={skippedText(plan)} />}
      <Text variant="small" tone="muted">
        Everything else on this device stays as it is.
      </Text>
      <Button variant="primary" label="Import" onPress={onConfirm} />
      <Button label="Cancel" onPress={onCancel} />
    </Sheet>
  );
}
