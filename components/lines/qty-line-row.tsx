import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CountStepper } from '@/components/form/count-stepper'
import { Text } from '@/components/ui/text'
import { LIMITS } from '@/constants/limits.constant'
import { useIsNarrow } from '@/hooks/use-screen-size'
import { useTapShield } from '@/providers/tap-shield-provider'
import { lineTotal } from '@/rules/totals'
import { describePrice } from '@/rules/wording'
import type { Line } from '@/types/line.type'
import { cn } from '@/utils/cn'
import { formatMoney } from '@/utils/format-number'
import { dotted } from '@/utils/text'

interface QtyLineRowProps {
  line: Line
  remark?: string
  onChange: (qty: number) => void
}

/** A line whose quantity can be stepped or typed, down to none. */
export function QtyLineRow({ line, remark, onChange }: QtyLineRowProps) {
  const { t } = useTranslation()
  const raiseShield = useTapShield(({ raise }) => raise)
  const total = formatMoney(lineTotal(line))
  const hasColumnForTotal = !useIsNarrow()

  return (
    <View className="min-h-12 flex-row items-center gap-1">
      <View className="flex-1">
        <Text
          variant="strong"
          numberOfLines={3}
          className={cn(line.qty === 0 && 'line-through')}
        >
          {line.name}
        </Text>
        <Text variant="caption" tone="muted">
          {dotted(
            !hasColumnForTotal && line.qty > 1 && total,
            describePrice(line),
            remark,
          )}
        </Text>
      </View>
      <CountStepper
        removes
        name={line.name}
        label={t('lines.qty')}
        value={line.qty}
        min={0}
        max={LIMITS.qty}
        onChange={(qty) => {
          if (qty === 0) raiseShield()
          onChange(qty)
        }}
      />
      {hasColumnForTotal && (
        <Text variant="strong" className="min-w-16 text-right">
          {total}
        </Text>
      )}
    </View>
  )
}
