import { useImperativeHandle, useRef, type Ref } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import OtpInput from 'react-native-otp-textinput'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated'

import type { Bound } from '@/components/form/form-field'
import { Field, type FieldProps } from '@/components/ui/field'
import { MOTION } from '@/constants/motion.constant'
import { PIN } from '@/constants/pin.constant'
import { usePalette } from '@/hooks/use-palette'

export interface PinInputHandle {
  /** Shakes, and empties the cells for another try. */
  reject: () => void
}

interface PinInputProps extends FieldProps {
  ref?: Ref<PinInputHandle>
  autoFocus?: boolean
  /** Takes the place of the usual change, and its check, when the cells empty. */
  onEmptied?: () => void
  onSubmitEditing?: () => void
}

const CELL = {
  flex: 1,
  width: 0,
  minWidth: 0,
  margin: 0,
  padding: 0,
  borderWidth: 1,
  borderBottomWidth: 1,
  borderRadius: 8,
}

export function PinInput<Fields extends FieldValues, Values>({
  control,
  name,
  ref,
  label,
  hint,
  onEmptied,
  ...input
}: Bound<Fields, Values, string> & PinInputProps) {
  const palette = usePalette()
  const { field, fieldState } = useController({ control, name })
  const cell = { ...CELL, color: palette.ink }
  const cells = useRef<OtpInput>(null)
  const offset = useSharedValue(0)
  const shake = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }))

  useImperativeHandle(ref, () => ({
    reject() {
      const { distance, duration, times } = MOTION.shake
      cells.current?.clear()
      offset.set(
        withSequence(
          withRepeat(withTiming(distance, { duration }), times, true),
          withTiming(0, { duration }),
        ),
      )
    },
  }))

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Animated.View style={shake}>
        <OtpInput
          ref={cells}
          aria-label={label}
          secureTextEntry
          inputCount={PIN.maxLength}
          keyboardType="number-pad"
          returnKeyType="done"
          cursorColor={palette.primary}
          selectionColor={palette.primary}
          tintColor={palette.outline}
          offTintColor={palette.outline}
          containerStyle={{ gap: 6 }}
          textInputStyle={cell}
          handleTextChange={(pin) =>
            pin === '' && onEmptied ? onEmptied() : field.onChange(pin)
          }
          {...input}
        />
      </Animated.View>
    </Field>
  )
}
