import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { SelectButton } from '@/components/ui/select-button';
import { Sheet } from '@/components/ui/sheet';
import { Typography } from '@/components/ui/typography';
import { athleteKey, athleteLabel } from '@/utils/athlete';

type AthleteFilterProps = {
  names: string[];
  value: string | null;
  onChange(athlete: string | null): void;
};

export function AthleteFilter({ names, value, onChange }: AthleteFilterProps) {
  const [open, setOpen] = useState(false);

  function choose(athlete: string | null) {
    onChange(athlete);
    setOpen(false);
  }

  return (
    <>
      <SelectButton label="Athlete" value={athleteLabel(value)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Athlete" onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label="Athlete" className="gap-1">
            {[null, ...[...names].sort((a, b) => a.localeCompare(b))].map((athlete) => {
              const chosen = athleteKey(athlete) === athleteKey(value);
              return (
                <Pressable
                  key={athleteKey(athlete)}
                  role="radio"
                  aria-checked={chosen}
                  onPress={() => choose(athlete)}
                  className={clsx(
                    'min-h-[48px] flex-row items-center gap-2 rounded-control px-3 py-2',
                    chosen && 'bg-hairline',
                  )}
                >
                  <Typography variant="label" className="min-w-0 flex-1">
                    {athleteLabel(athlete)}
                  </Typography>
                  {chosen && <Icon name="checkmark" />}
                </Pressable>
              );
            })}
          </View>
        </Sheet>
      )}
    </>
  );
}
