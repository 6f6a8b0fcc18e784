import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useToday } from '@/hooks/use-clock'
import { dayKeyOf, periodOf } from '@/rules/period'
import type { DayKey, PeriodKind } from '@/types/period.type'
import { formatPeriod } from '@/utils/format-date'

interface PeriodStepperProps {
  kind: PeriodKind
  /** Any day of the period that is shown. */
  day: DayKey
  onChange: (day: DayKey) => void
  allowsFuture?: boolean
}

export function PeriodStepper({
  kind,
  day,
  onChange,
  allowsFuture,
}: PeriodStepperProps) {
  const { t } = useTranslation()
  const today = useToday()
  const period = periodOf(kind, day)
  const next = dayKeyOf(period.end)
  return (
    <View
      aria-live="polite"
      className="w-full max-w-2xl flex-row items-center gap-2 self-center px-4 py-1"
    >
      <IconButton
        icon="chevron-left"
        label={t(`common.previous.${kind}`)}
        onPress={() => onChange(dayKeyOf(period.start - 1))}
      />
      <Text variant="title" className="flex-1 text-center">
        {formatPeriod(kind, period, today)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t(`common.next.${kind}`)}
        disabled={!allowsFuture && next > today}
        onPress={() => onChange(next)}
      />
    </View>
  )
}
