import { type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, ScrollView, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ActivityView } from '@/components/ui/activity-view'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Shielded } from '@/components/ui/shielded'
import { Text } from '@/components/ui/text'
import { useNoteActivity, useScreenShown } from '@/providers/screen-provider'
import { useShieldOnOpenAndClose } from '@/providers/tap-shield-provider'

interface FrameProps {
  title: string
  onClose: () => void
}

/** A titled card over the screen. It hides while its screen is covered. */
export function DialogFrame({
  title,
  onClose,
  children,
}: PropsWithChildren<FrameProps>) {
  const isShown = useScreenShown()
  const noteActivity = useNoteActivity()
  const insets = useSafeAreaInsets()
  useShieldOnOpenAndClose()

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={isShown}
      onRequestClose={onClose}
    >
      <View className="absolute inset-0 bg-black/60" />
      <Shielded>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            className="flex-1 items-center justify-center p-4"
            style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          >
            <ActivityView
              className="w-full max-w-md shrink gap-4 rounded-3xl border border-line bg-card py-5"
              onActivity={noteActivity}
            >
              <Text role="heading" variant="heading" className="px-5">
                {title}
              </Text>
              {children}
            </ActivityView>
          </View>
        </KeyboardAvoidingView>
      </Shielded>
    </Modal>
  )
}

interface DialogProps extends FrameProps {
  body?: string
  error?: string | null
  closeLabel?: string
  /** Its label names what will happen. */
  action?: {
    label: string
    onPress: () => unknown
    isDestructive?: boolean
  }
}

export function Dialog({
  body,
  error,
  closeLabel,
  action,
  children,
  ...frame
}: PropsWithChildren<DialogProps>) {
  const { t } = useTranslation()
  return (
    <DialogFrame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName="gap-3 px-5 pb-1"
      >
        {body !== undefined && <Text tone="muted">{body}</Text>}
        {children}
        <Banner tone="danger" message={error} />
      </ScrollView>
      <View className="flex-row gap-3 px-5">
        <Button
          variant="outline"
          className="flex-1"
          label={closeLabel ?? t(action ? 'common.cancel' : 'common.close')}
          onPress={frame.onClose}
        />
        {action && (
          <Button
            variant={action.isDestructive ? 'destructive' : 'primary'}
            className="flex-1"
            label={action.label}
            onPress={action.onPress}
          />
        )}
      </View>
    </DialogFrame>
  )
}
