import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';

const VARIANTS = {
  title: 'font-strong text-[1.5rem] leading-[2.125rem]',
  heading: 'font-strong text-[1.25rem] leading-[1.75rem]',
  subheading: 'font-strong text-[1.125rem] leading-[1.625rem]',
  label: 'font-strong text-[0.9375rem] leading-[1.375rem]',
  body: 'font-plain text-[0.875rem] leading-[1.25rem]',
  caption: 'font-strong text-[0.75rem] leading-[1.0625rem]',
};

const TONES = {
  ink: 'text-ink',
  soft: 'text-ink-soft',
  inverse: 'text-canvas',
  good: 'text-good',
  danger: 'text-danger',
  caution: 'text-caution',
};

type TypographyProps = TextProps & { variant?: keyof typeof VARIANTS; tone?: keyof typeof TONES };

export function Typography({
  variant = 'body',
  tone = 'ink',
  className,
  ...text
}: TypographyProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={clsx(VARIANTS[variant], TONES[tone], className)}
      {...text}
    />
  );
}
