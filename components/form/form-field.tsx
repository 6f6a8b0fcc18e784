import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form'

import { SwitchRow } from '@/components/ui/switch-row'
import { TextField, type TextFieldProps } from '@/components/ui/text-field'

/** Ties a control to a field of a form that holds this type of value. */
export interface Bound<Fields extends FieldValues, Values, Value> {
  control: Control<Fields, unknown, Values>
  name: FieldPathByValue<Fields, Value>
}

export function FormField<Fields extends FieldValues, Values>({
  control,
  name,
  ...props
}: Bound<Fields, Values, string> & TextFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message ?? props.error}
      onChangeText={onChange}
    />
  )
}

export function FormSwitch<Fields extends FieldValues, Values>({
  control,
  name,
  ...props
}: Bound<Fields, Values, boolean> & { label: string; hint?: string }) {
  const { field } = useController({ control, name })
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />
}
