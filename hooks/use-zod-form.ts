import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form'
import type * as z from 'zod'

/** A form whose fields hold what was typed, and submit what the schema gives. */
export const useZodForm = <Fields extends FieldValues, Values>(
  schema: z.ZodType<Values, Fields>,
  fields: NoInfer<Fields>,
) =>
  useForm<Fields, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: fields as DefaultValues<Fields>,
  })
