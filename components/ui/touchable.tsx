import { Pressable, type PressableProps } from 'react-native'

import { cn } from '@/utils/cn'

/** The base of everything that can be pressed. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={cn(
        'scale-100 active:scale-press',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  )
}
