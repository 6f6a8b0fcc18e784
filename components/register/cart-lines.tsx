import { memo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { QtyLineRow } from '@/components/lines/qty-line-row'
import { Banner } from '@/components/ui/banner'
import { Text } from '@/components/ui/text'
import { useCart, useCartActions } from '@/hooks/use-cart'
import type { CartLine, CartNotice } from '@/types/cart.type'
import { formatMoney } from '@/utils/format-number'

const CartLineRow = memo(function CartLineRow({ line }: { line: CartLine }) {
  const { setQty } = useCartActions()
  return <QtyLineRow line={line} onChange={(qty) => setQty(line.key, qty)} />
})

export function CartLines() {
  const { t } = useTranslation()
  const { lines, notices } = useCart(({ open }) => open)
  const { dismissNotices } = useCartActions()
  const scroller = useRef<ScrollView>(null)
  const lastHeight = useRef(0)

  function showWhatWasAdded(_width: number, height: number) {
    if (height > lastHeight.current) {
      scroller.current?.scrollToEnd({ animated: false })
    }
    lastHeight.current = height
  }

  const describe = ({ kind, name, priceCents }: CartNotice) =>
    t(`register.notice.${kind}`, { name, price: formatMoney(priceCents) })

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"

      onContentSizeChange={showWhatWasAdded}
    >
      {lines.map((line) => (
        <CartLineRow key={line.key} line={line} />
      ))}
      {lines.length + notices.length === 0 && (
        <Text tone="muted" className="py-3">
          {t('register.emptyCart')}
        </Text>
      )}
      <Banner
        message={notices.map(describe).join('\n')}
        onDismiss={dismissNotices}
      />
    </ScrollView>
  )
}
