import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { Section } from '@/components/ui/card'
import { ValueRow } from '@/components/ui/value-row'
import type { ColorName } from '@/constants/palette.constant'
import { PAYMENT_METHODS } from '@/constants/payment.constant'
import { usePalette } from '@/hooks/use-palette'
import type { PaymentMethod } from '@/types/payment.type'
import type { Report } from '@/types/report.type'
import { formatMoney, formatShare } from '@/utils/format-number'
import { sumBy } from '@/utils/sum-by'

const COLORS: Record<PaymentMethod, ColorName> = {
  cash: 'accent',
  card: 'primary',
  tap_to_pay: 'teal',
  other: 'muted',
}

// A slice is a dash of a circle's outline, drawn thick enough to fill it.
const SIZE = 104
const RADIUS = SIZE / 4
const CIRCUMFERENCE = 2 * Math.PI * RADIUS

export function PaymentPie({
  report: { byMethod, revenueCents },
}: {
  report: Report
}) {
  const { t } = useTranslation()
  const palette = usePalette()
  const slices = PAYMENT_METHODS.filter((method) => byMethod[method] > 0).map(
    (method) => ({
      label: t(`common.method.${method}`),
      color: palette[COLORS[method]],
      cents: byMethod[method],
      share: formatShare(byMethod[method], revenueCents),
      arc: (CIRCUMFERENCE * byMethod[method]) / revenueCents,
    }),
  )

  return (
    <Section
      title={t('reports.byMethod')}
      className="flex-row flex-wrap items-center justify-center gap-4"
    >
      <View
        accessible
        role="img"
        aria-label={slices
          .map(({ label, share }) => `${label} ${share}`)
          .join('; ')}
        className="-rotate-90"
      >
        <Svg width={SIZE} height={SIZE}>
          {slices.map(({ label, color, arc }, index) => (
            <Circle
              key={label}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={2 * RADIUS}
              strokeDasharray={[arc, CIRCUMFERENCE]}
              strokeDashoffset={
                -sumBy(slices.slice(0, index), (slice) => slice.arc)
              }
            />
          ))}
        </Svg>
      </View>
      <View className="min-w-48 flex-1 gap-2">
        {slices.map(({ label, color, cents, share }) => (
          <View
            key={label}
            className="border-l-4 pl-2"
            style={{ borderColor: color }}
          >
            <ValueRow label={label} detail={share} value={formatMoney(cents)} />
          </View>
        ))}
      </View>
    </Section>
  )
}
