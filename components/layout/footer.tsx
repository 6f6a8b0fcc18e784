import type { ComponentProps, PropsWithChildren } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'

/** A screen's main actions, and why the last one failed. It rides the keyboard. */
export function Footer({
  error,
  children,
}: PropsWithChildren<{ error?: string | null }>) {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="border-t border-line bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="w-full max-w-2xl gap-3 self-center px-4 py-3">
          <Banner tone="danger" message={error} />
          <View className="flex-row gap-3">{children}</View>
        </View>
      </View>
    </KeyboardStickyView>
  )
}

export function FooterButton(props: ComponentProps<typeof Button>) {
  return <Button size="large" className="flex-1" {...props} />
}
