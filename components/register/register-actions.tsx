import { useTranslation } from 'react-i18next'

import { CustomLineDialog } from '@/components/lines/custom-line-dialog'
import { HeldCartsSheet } from '@/components/register/held-carts-sheet'
import { IconButton } from '@/components/ui/icon-button'
import { useAddToCart, useCart } from '@/hooks/use-cart'
import { useDisclosure } from '@/hooks/use-disclosure'

export function RegisterActions() {
  const { t } = useTranslation()
  const addToCart = useAddToCart()
  const heldCount = useCart(({ held }) => held.length)
  const custom = useDisclosure()
  const held = useDisclosure()
  return (
    <>
      <IconButton
        icon="dollar-sign"
        label={t('lines.custom.title')}
        onPress={custom.open}
      />
      <IconButton
        icon="pause"
        label={t('register.held.open', { count: heldCount })}
        count={heldCount}
        onPress={held.open}
      />
      {custom.isOpen && (
        <CustomLineDialog onAdd={addToCart} onClose={custom.close} />
      )}
      {held.isOpen && <HeldCartsSheet onClose={held.close} />}
    </>
  )
}
