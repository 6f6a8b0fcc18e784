import { cva, type VariantProps } from 'class-variance-authority'

import { CountBadge } from '@/components/ui/count-badge'
import { Icon, type IconName } from '@/components/ui/icon'
import { Touchable } from '@/components/ui/touchable'

const circle = cva('size-11 items-center justify-center rounded-full', {
  variants: {
    fill: { chip: 'bg-chip', card: 'bg-card', primary: 'bg-primary', none: '' },
  },
  defaultVariants: { fill: 'chip' },
})

interface IconButtonProps extends VariantProps<typeof circle> {
  icon: IconName
  label: string
  onPress: () => void
  count?: number
  disabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  fill,
  count = 0,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={circle({ fill })}
      disabled={disabled}
      onPress={() => onPress()}
    >
      <Icon name={icon} tone={fill === 'primary' ? 'on-primary' : 'ink'} />
      {count > 0 && <CountBadge count={count} className="-right-1 -top-1" />}
    </Touchable>
  )
}
