import { cva, type VariantProps } from 'class-variance-authority'
import { Text as NativeText, type TextProps } from 'react-native'

import { cn } from '@/utils/cn'

const text = cva('', {
  variants: {
    variant: {
      tiny: 'font-medium text-[11px] leading-[14px]',
      caption: 'font-normal text-xs',
      label: 'font-semibold text-xs uppercase tracking-wide',
      body: 'font-normal text-sm',
      strong: 'font-semibold text-sm',
      title: 'font-semibold text-[15px] leading-[22px]',
      heading: 'font-bold text-lg',
      total: 'font-bold text-[22px] leading-[28px]',
      hero: 'font-bold text-[40px] leading-[48px]',
    },
    tone: {
      ink: 'text-ink',
      muted: 'text-muted',
      accent: 'text-accent',
      danger: 'text-danger',
      success: 'text-success',
      warning: 'text-warning',
      card: 'text-card',
      'on-primary': 'text-on-primary',
    },
  },
  defaultVariants: { variant: 'body', tone: 'ink' },
})

type TextLook = VariantProps<typeof text>

export type Tone = NonNullable<TextLook['tone']>

export function Text({
  variant,
  tone,
  className,
  ...props
}: TextProps & TextLook) {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'hero' ? 1.2 : 1.6}
      className={cn(text({ variant, tone }), className)}
      {...props}
    />
  )
}
