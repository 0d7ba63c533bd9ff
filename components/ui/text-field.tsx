import { clsx } from 'clsx';
import { TextInput, View, type TextInputProps } from 'react-native';

import palette from '@/constants/palette.json';

import { Typography } from './typography';

export type TextFieldProps = TextInputProps & { label: string; hint?: string; error?: string };

export function TextField({ label, hint, error, className, ...input }: TextFieldProps) {
  return (
    <View className="gap-1.5">
      <Typography variant="label">{label}</Typography>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={palette['ink-soft']}
        className={clsx(
          'min-h-[48px] rounded-control border bg-surface px-3 py-2 font-plain text-[1rem] text-ink',
          error ? 'border-danger' : 'border-hairline focus:border-accent-light',
          className,
        )}
        {...input}
      />
      {error ? (
        <Typography role="alert" tone="danger">
          {error}
        </Typography>
      ) : (
        !!hint && <Typography tone="soft">{hint}</Typography>
      )}
    </View>
  );
}
