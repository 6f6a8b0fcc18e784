import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { useEffect, useRef, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ActivityView } from '@/components/ui/activity-view'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useBackButton } from '@/hooks/use-back-button'
import { useNoteActivity, useScreenShown } from '@/providers/screen-provider'
import { useShieldOnOpenAndClose } from '@/providers/tap-shield-provider'

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
  )
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View className="rounded-t-3xl bg-card" style={style} />
}

interface SheetProps {
  title: string
  onClose: () => void
}

/** For short choices, with no text fields. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation()
  const sheet = useRef<BottomSheetModal>(null)
  const isShown = useScreenShown()
  const noteActivity = useNoteActivity()
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()

  useBackButton(onClose)
  useShieldOnOpenAndClose()
  useEffect(() => {
    Keyboard.dismiss()
    sheet.current?.present()
  }, [])
  useEffect(() => {
    if (!isShown) onClose()
  }, [isShown, onClose])

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
      maxDynamicContentSize={height * 0.8}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <ActivityView
          role="dialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-2xl gap-3 self-center p-4"
          style={{ paddingBottom: insets.bottom + 24 }}
          onActivity={noteActivity}
        >
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </ActivityView>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}
