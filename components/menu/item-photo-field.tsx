import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { usePhotoPicker } from '@/components/photo/use-photo-picker'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Picture } from '@/components/ui/picture'
import { usePhotoUri } from '@/hooks/use-photo'
import type { ItemFields } from '@/schemas/item.schema'

export function ItemPhotoField({ id }: { id: string | undefined }) {
  const { t } = useTranslation()
  const { control, getValues } = useFormContext<ItemFields>()
  const { field } = useController({ control, name: 'photo' })
  const uri = usePhotoUri(field.value)
  const picker = usePhotoPicker({
    title: t('photo.title'),
    getErrand: () => ({
      screen: 'ItemForm',
      params: { id, draft: getValues() },
    }),
    onPhoto: (temporaryUri) => field.onChange({ temporaryUri }),
  })

  return (
    <View className="flex-row items-center gap-4">
      <View className="h-20 w-28 items-center justify-center overflow-hidden rounded-xl bg-primary-soft">
        {uri ? (
          <Picture uri={uri} label={t('photo.title')} />
        ) : (
          <Icon name="image" tone="accent" size={26} />
        )}
      </View>
      <View className="flex-1">
        <Button
          variant="link"
          icon="camera"
          label={t(uri ? 'photo.change' : 'photo.add')}
          onPress={picker.open}
        />
        {uri !== null && (
          <Button
            variant="link"
            icon="trash-2"
            label={t('photo.remove')}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      {picker.sheet}
    </View>
  )
}
