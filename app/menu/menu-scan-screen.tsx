import { useTranslation } from 'react-i18next'

import { Content } from '@/components/layout/content'
import { StackHeader } from '@/components/layout/stack-header'
import { MenuReview } from '@/components/menu/menu-review'
import { PaperPhoto } from '@/components/photo/paper-photo'
import { Scanned } from '@/components/photo/scanned'
import { usePhotoPicker } from '@/components/photo/use-photo-picker'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { IconButton } from '@/components/ui/icon-button'
import type { ScreenProps } from '@/types/navigation.type'

export function MenuScanScreen({ route, navigation }: ScreenProps<'MenuScan'>) {
  const { t } = useTranslation()
  const { photoUri } = route.params
  const picker = usePhotoPicker({
    title: t('menu.scan.title'),
    getErrand: () => ({ screen: 'MenuScan', params: {} }),
    onPhoto: (uri) => navigation.setParams({ photoUri: uri }),
    onTypeInstead: () => navigation.replace('ItemForm', {}),
  })

  return (
    <>
      <StackHeader
        title={t('menu.scan.title')}
        action={
          photoUri !== undefined && (
            <IconButton
              icon="camera"
              fill="card"
              label={t('photo.retake')}
              onPress={picker.open}
            />
          )
        }
      />
      {photoUri ? (
        <Scanned key={photoUri} photoUri={photoUri}>
          {(lines) => (
            <>
              <PaperPhoto uri={photoUri} />
              <MenuReview lines={lines} />
            </>
          )}
        </Scanned>
      ) : (
        <Content>
          <EmptyState
            icon="camera"
            title={t('menu.scan.intro.title')}
            body={t('menu.scan.intro.body')}
          >
            <Button label={t('photo.add')} onPress={picker.open} />
          </EmptyState>
        </Content>
      )}
      {picker.sheet}
    </>
  )
}
