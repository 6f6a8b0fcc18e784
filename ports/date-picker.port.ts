export interface DatePickerProps {
  label: string
  mode: 'date' | 'datetime'
  value: number
  /** Not called when the user cancels. */
  onChange: (value: number) => void
}
