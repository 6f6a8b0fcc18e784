import { Fragment, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { G, Line, Rect, Text } from 'react-native-svg'

import { Section } from '@/components/ui/card'
import { usePalette } from '@/hooks/use-palette'
import {
  barsToDraw,
  gridLinesFor,
  labelOfAmount,
  labelOfBar,
} from '@/rules/chart'
import type { Report } from '@/types/report.type'
import { formatMoney } from '@/utils/format-number'

const HEIGHT = 170
const PLOT = { left: 44, top: 8, bottom: HEIGHT - 22 }
const LETTER_WIDTH = 7

interface Bar {
  label: string
  cents: number
}

function Plot({ bars, width }: { bars: Bar[]; width: number }) {
  const palette = usePalette()
  const gridLines = gridLinesFor(Math.max(...bars.map((bar) => bar.cents)))
  const yOf = (cents: number) =>
    PLOT.bottom - ((PLOT.bottom - PLOT.top) * cents) / Math.max(...gridLines)
  const slot = (width - PLOT.left) / bars.length
  const labelWidth =
    LETTER_WIDTH * Math.max(...bars.map(({ label }) => label.length + 1))
  const labelEvery = Math.ceil(labelWidth / slot)

  return (
    <Svg width={width} height={HEIGHT}>
      <G
        fill={palette.muted}
        fontFamily="BeVietnamPro_400Regular"
        fontSize={11}
      >
        {gridLines.map((cents) => (
          <Fragment key={cents}>
            <Line
              x1={PLOT.left}
              x2={width}
              y1={yOf(cents)}
              y2={yOf(cents)}
              stroke={palette.line}
            />
            <Text x={PLOT.left - 6} y={yOf(cents) + 4} textAnchor="end">
              {labelOfAmount(cents)}
            </Text>
          </Fragment>
        ))}
        {bars.map(({ label, cents }, index) => {
          const middle = PLOT.left + (index + 0.5) * slot
          const hasLabel =
            index % labelEvery === 0 &&
            middle + labelWidth / 2 <= width + LETTER_WIDTH
          return (
            <Fragment key={index}>
              <Rect
                x={middle - slot * 0.35}
                y={yOf(cents)}
                width={slot * 0.7}
                height={PLOT.bottom - yOf(cents)}
                rx={Math.min(4, slot / 5)}
                fill={palette.primary}
              />
              {hasLabel && (
                <Text x={middle} y={HEIGHT - 5} textAnchor="middle">
                  {label}
                </Text>
              )}
            </Fragment>
          )
        })}
      </G>
    </Svg>
  )
}

export function RevenueChart(chart: Report['chart']) {
  const { t } = useTranslation()
  const [width, setWidth] = useState(0)
  const title = t(`reports.revenueBy.${chart.unit}`)
  const bars = barsToDraw(chart).map(({ start, revenueCents }, _, all) => ({
    label: labelOfBar(start, chart.unit, all.length),
    cents: revenueCents,
  }))
  const inWords = bars.map(
    ({ label, cents }) => `${label} ${formatMoney(cents)}`,
  )

  return (
    <Section title={title}>
      <View
        accessible
        role="img"
        aria-label={`${title}: ${inWords.join('; ')}`}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > PLOT.left && <Plot bars={bars} width={width} />}
      </View>
    </Section>
  )
}
