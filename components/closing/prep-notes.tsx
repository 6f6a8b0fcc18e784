import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/card'
import { TextField } from '@/components/ui/text-field'
import { useSavePrepNotes } from '@/hooks/use-closing'
import { noteField } from '@/schemas/field.schema'
import type { DayReview } from '@/types/closing.type'

/** Saved as they are typed. */
export function PrepNotes({
  review: { day, prepNotes },
}: {
  review: DayReview
}) {
  const { t } = useTranslation()
  const [edited, setEdited] = useState<string | null>(null)
  const text = edited ?? prepNotes
  const save = useSavePrepNotes()

  function type(typed: string) {
    setEdited(typed)
    const { data } = noteField.safeParse(typed)
    if (data !== undefined) save.run({ day, prepNotes: data })
  }

  return (
    <Card>
      <TextField
        kind="note"
        label={t('closing.prepNotes')}
        placeholder={t('closing.prepNotesHint')}
        error={
          noteField.safeParse(text).error?.issues[0]?.message ?? save.error
        }
        value={text}
        onChangeText={type}
      />
    </Card>
  )
}
