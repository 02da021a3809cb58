import { Button } from '@workout-timer/app-core/components/button';
import { Text } from '@workout-timer/app-core/components/text';
import { useState } from 'react';
import { View } from 'react-native';
import { legalTexts } from '../domain/legal';

/** Two buttons that unfold the terms and the privacy policy. */
export function LegalText() {
  const [open, setOpen] = useState<(typeof legalTexts)[number]>();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-center">
        {legalTexts.map((text) => (
          <Button
            key={text.title}
            variant="quiet"
            label={text.title}
            aria-expanded={text === open}
            onPress={() => setOpen(text === open ? undefined : text)}
          />
        ))}
      </View>
      {open?.paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="small" tone="muted">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}
