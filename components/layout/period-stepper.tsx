import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DayField } from '@/components/form/date-field'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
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
  const [isPicking, setIsPicking] = useState(false)

  function step(to: DayKey) {
    setIsPicking(false)
    onChange(to)
  }

  return (
    <View className="w-full max-w-2xl self-center px-4 py-1">
      <View aria-live="polite" className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-left"
          label={t(`common.previous.${kind}`)}
          onPress={() => step(dayKeyOf(period.start - 1))}
        />
        <Touchable
          aria-expanded={isPicking}
          accessibilityHint={t('common.goToDate')}
          className="min-h-11 flex-1 flex-row items-center justify-center gap-1"
          onPress={() => setIsPicking(!isPicking)}
        >
          <Text variant="title" className="shrink text-center">
            {formatPeriod(kind, period, today)}
          </Text>
          <Icon
            name={isPicking ? 'chevron-up' : 'chevron-down'}
            tone="muted"
            size={16}
          />
        </Touchable>
        <IconButton
          icon="chevron-right"
          label={t(`common.next.${kind}`)}
          disabled={!allowsFuture && next > today}
          onPress={() => step(next)}
        />
      </View>
      {isPicking && (
        <DayField
          label={t('common.goToDate')}
          className="pb-1"
          value={day}
          onChange={(picked) =>
            onChange(allowsFuture || picked < today ? picked : today)
          }
        />
      )}
    </View>
  )
}
