import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useCart, useCartActions } from '@/hooks/use-cart'
import { useDisclosure } from '@/hooks/use-disclosure'
import { countUnits } from '@/rules/totals'

function UnitCount() {
  const { t } = useTranslation()
  const count = useCart(({ open }) => countUnits(open.lines))
  return <Text variant="title">{t('common.items', { count })}</Text>
}

interface CartHeaderProps {
  isOpened: boolean
  /** Left out where the cart always shows every line. */
  onToggle?: () => void
}

export function CartHeader({ isOpened, onToggle }: CartHeaderProps) {
  const { t } = useTranslation()
  const isEmpty = useCart(({ open }) => open.lines.length === 0)
  const { hold, clear } = useCartActions()
  const clearing = useDisclosure()

  return (
    <View className="flex-row items-center gap-2">
      {onToggle ? (
        <Touchable
          aria-expanded={isOpened}
          accessibilityHint={t('register.toggleHint')}
          className="min-h-11 flex-1 flex-row items-center gap-1"
          onPress={onToggle}
        >
          <UnitCount />
          {!isEmpty && <Icon name={isOpened ? 'chevron-down' : 'chevron-up'} />}
        </Touchable>
      ) : (
        <View className="flex-1">
          <UnitCount />
        </View>
      )}
      <Button
        variant="quiet"
        label={t('register.hold')}
        disabled={isEmpty}
        onPress={hold}
      />
      <Button
        variant="quiet"
        label={t('register.clear.open')}
        disabled={isEmpty}
        onPress={clearing.open}
      />
      {clearing.isOpen && (
        <Dialog
          title={t('register.clear.title')}
          body={t('register.clear.body')}
          action={{
            label: t('register.clear.confirm'),
            isDestructive: true,
            onPress() {
              clearing.close()
              clear()
            },
          }}
          onClose={clearing.close}
        />
      )}
    </View>
  )
}
