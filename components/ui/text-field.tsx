import type { Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'

import { Field, type FieldProps } from '@/components/ui/field'
import { Text } from '@/components/ui/text'
import { useNoteActivity } from '@/providers/screen-provider'
import { cn } from '@/utils/cn'

// iOS number pads have no return key unless one is asked for.
const numeric = { returnKeyType: 'done', selectTextOnFocus: true } as const

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  note: { multiline: true, textAlignVertical: 'top' },
  money: { ...numeric, inputMode: 'decimal', placeholder: '0.00' },
  rate: { ...numeric, inputMode: 'decimal' },
  count: { ...numeric, inputMode: 'numeric' },
  phone: { returnKeyType: 'done', inputMode: 'tel', autoComplete: 'off' },
} satisfies Record<string, TextInputProps>

export interface TextFieldProps extends TextInputProps, FieldProps {
  kind?: keyof typeof KINDS
  ref?: Ref<TextInput>
}

function Unit({ sign, className }: { sign: string; className: string }) {
  return (
    <View className={cn('pointer-events-none absolute', className)}>
      <Text tone="muted" className="text-base">
        {sign}
      </Text>
    </View>
  )
}

export function TextField({
  label,
  hint,
  error,
  className,
  kind = 'text',
  ...input
}: TextFieldProps) {
  const noteActivity = useNoteActivity()
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={1.6}
          className={cn(
            'min-h-12 rounded-lg border bg-card px-3 py-2.5 font-normal text-[16px] text-ink placeholder:text-muted',
            error ? 'border-danger' : 'border-outline',
            kind === 'note' && 'min-h-24',
            kind === 'money' && 'pl-7',
          )}
          onChange={noteActivity}
          {...KINDS[kind]}
          {...input}
        />
        {kind === 'money' && <Unit sign="$" className="left-3" />}
        {kind === 'rate' && <Unit sign="%" className="right-3" />}
      </View>
    </Field>
  )
}
