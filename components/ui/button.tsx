import { cva, type VariantProps } from 'class-variance-authority'
import { ActivityIndicator, type PressableProps } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text, type Tone } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { usePalette } from '@/hooks/use-palette'
import { cn } from '@/utils/cn'

const button = cva('flex-row items-center justify-center gap-2 rounded-full', {
  variants: {
    size: {
      regular: 'min-h-11 px-4 py-1',
      large: 'min-h-[52px] px-2 py-1',
    },
    variant: {
      primary: 'bg-primary',
      outline: 'border border-outline bg-card',
      quiet: 'bg-chip',
      danger: 'border border-outline bg-card',
      destructive: 'bg-danger',
      link: 'min-w-11 self-start px-0',
    },
  },
})

type Look = VariantProps<typeof button>

const TONES: Record<NonNullable<Look['variant']>, Tone> = {
  primary: 'on-primary',
  outline: 'ink',
  quiet: 'ink',
  danger: 'danger',
  destructive: 'card',
  link: 'accent',
}

interface ButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string
  onPress: () => unknown
  icon?: IconName
  variant?: keyof typeof TONES
  size?: Look['size']
  busy?: boolean
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  busy = false,
  className,
  ...props
}: ButtonProps) {
  const palette = usePalette()
  const tone = TONES[variant]
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      className={cn(button({ variant, size }), className)}
      onPress={() => onPress()}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !busy && <Icon name={icon} tone={tone} size={16} />}
      <Text
        variant={size === 'large' ? 'title' : 'strong'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  )
}
