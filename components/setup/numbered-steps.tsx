import { View } from 'react-native';

import { Typography } from '@/components/ui/typography';

export function NumberedSteps({ steps }: { steps: string[] }) {
  return (
    <View className="gap-3">
      {steps.map((step, index) => (
        <View key={step} className="flex-row gap-3">
          <Typography tone="soft" className="min-w-[0.75rem]">
            {index + 1}
          </Typography>
          <Typography className="flex-1">{step}</Typography>
        </View>
      ))}
    </View>
  );
}
