import { useEffect } from 'react'
import * as z from 'zod'

import { FormField } from '@/components/form/form-field'
import { Dialog } from '@/components/ui/dialog'
import type { TextFieldProps } from '@/components/ui/text-field'
import { useZodForm } from '@/hooks/use-zod-form'

interface PromptDialogProps<Value> {
  title: string
  body?: string
  field: Pick<TextFieldProps, 'label' | 'kind' | 'error'>
  schema: z.ZodType<Value, string>
  initialText?: string
  action: { label: string; isDestructive?: boolean }
  onSubmit: (value: Value) => void
  onClose: () => void
}

/** Asks for one typed value. */
export function PromptDialog<Value>({
  field,
  schema,
  initialText = '',
  action,
  onSubmit,
  ...dialog
}: PromptDialogProps<Value>) {
  const form = useZodForm(z.object({ answer: schema }), { answer: initialText })
  const submit = form.handleSubmit(({ answer }) => onSubmit(answer))
  const { trigger } = form

  // A value that was wrong where it was first typed says so straight away.
  useEffect(() => {
    if (initialText !== '') void trigger()
  }, [initialText, trigger])

  return (
    <Dialog {...dialog} action={{ ...action, onPress: submit }}>
      <FormField
        {...field}
        autoFocus
        control={form.control}
        name="answer"
        onSubmitEditing={() => void submit()}
      />
    </Dialog>
  )
}
