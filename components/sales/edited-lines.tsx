import { useTranslation } from 'react-i18next'

import { AddLineButtons } from '@/components/lines/add-line-buttons'
import { QtyLineRow } from '@/components/lines/qty-line-row'
import { Card } from '@/components/ui/card'
import { withLine, withQty } from '@/rules/cart'
import type { EditedLine } from '@/types/revision.type'
import type { SaleLine } from '@/types/sale.type'

interface EditedLinesProps {
  sold: SaleLine[]
  lines: EditedLine[]
  onChange: (lines: EditedLine[]) => void
}

/** A sold line stays listed at 0, so that it can come back at its old price. */
export function EditedLines({ sold, lines, onChange }: EditedLinesProps) {
  const { t } = useTranslation()

  function remarkOn({ position, qty }: EditedLine) {
    const was = sold.find((line) => line.position === position)?.qty
    if (was === undefined) return t('sales.edit.added')
    return was === qty ? undefined : t('sales.edit.was', { qty: was })
  }

  const setQty = (changed: EditedLine, qty: number) =>
    onChange(
      withQty(lines, changed, qty).filter(
        (line) => line.qty > 0 || line.position !== null,
      ),
    )

  return (
    <Card className="gap-1 py-2">
      {lines.map((line, index) => (
        <QtyLineRow
          key={index}
          line={line}
          remark={remarkOn(line)}
          onChange={(qty) => setQty(line, qty)}
        />
      ))}
      <AddLineButtons
        lines={lines}
        onAdd={(line) => onChange(withLine(lines, { ...line, position: null }))}
      />
    </Card>
  )
}
