import { useMutation } from '@tanstack/react-query';
import { Card } from '@workout-timer/app-core/components/card';
import { Notice } from '@workout-timer/app-core/components/notice';
import { SettingRow } from '@workout-timer/app-core/components/setting-row';
import Star from 'lucide-react-native/icons/star';
import { LegalText } from '@/src/features/billing/ui/legal-text';
import { askForRating } from '@/src/lib/ask-for-rating';

export function AboutSection() {
  const rating = useMutation({ mutationFn: askForRating });
  return (
    <Card title="About" hint="No account, no ads, no tracking. Your data stays with you.">
      <SettingRow label="Rate the app" icon={Star} onPress={() => rating.mutate()} />
      {rating.isError && (
        <Notice message="Rating works in the app from the App Store or Google Play." />
      )}
      <LegalText />
    </Card>
  );
}
