import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { useSprintsStore } from '@/store/sprints-store';
import { athleteKey, athleteLabel, recentAthletes } from '@/utils/athlete';
import { limitAthlete } from '@/utils/text-limits';

const MAX_RECENT = 8;

type AthleteProps = { value: string | null; onChange(athlete: string | null): void };

export function AthleteField({ value, onChange, inSheet }: AthleteProps & { inSheet?: boolean }) {
  return (
    <TextField
      label="Athlete"
      hideLabel={!inSheet}
      inSheet={inSheet}
      placeholder={inSheet ? 'Me' : 'Athlete: Me'}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      value={value ?? ''}
      onChangeText={(typed) => onChange(limitAthlete(typed) || null)}
    />
  );
}

export function RecentAthletes({ value, onChange }: AthleteProps) {
  const recent = recentAthletes(useSprintsStore((state) => state.sprints)).slice(0, MAX_RECENT);
  if (recent.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2"
    >
      {[null, ...recent].map((athlete) => (
        <Chip
          key={athleteKey(athlete)}
          label={athleteLabel(athlete)}
          chosen={athleteKey(athlete) === athleteKey(value)}
          onPress={() => onChange(athlete)}
        />
      ))}
    </ScrollView>
  );
}
