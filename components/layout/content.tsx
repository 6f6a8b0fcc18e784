import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Keeps a focused field, and its error, clear of the footer over the keyboard. */
const FIELD_CLEARANCE = 120

/** The scrolling column of a screen, and the one home of keyboard handling. */
export function Content({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View
        className="w-full max-w-2xl gap-3 self-center px-4 pt-3"
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  )
}
