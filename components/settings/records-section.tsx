import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { Banner } from '@/components/ui/banner'
import { Divider, Section } from '@/components/ui/card'
import { LinkRow } from '@/components/ui/link-row'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useDisclosure } from '@/hooks/use-disclosure'
import { usePalette } from '@/hooks/use-palette'
import { useSettings } from '@/hooks/use-settings'
import { useExportYears, useShareRecords } from '@/hooks/use-sharing'
import { formatDateTime } from '@/utils/format-date'

export function RecordsSection() {
  const { t } = useTranslation()
  const palette = usePalette()
  const { lastBackupAt } = useSettings()
  const years = useExportYears().data
  const { share, making, error } = useShareRecords()
  const choosingYear = useDisclosure()

  function exportYear(year: number | null) {
    choosingYear.close()
    share({ kind: 'export', year })
  }

  return (
    <Section title={t('settings.records')}>
      <LinkRow
        icon="save"
        title={t('settings.backup.title')}
        detail={
          lastBackupAt === null
            ? t('settings.backup.never')
            : t('settings.backup.last', { at: formatDateTime(lastBackupAt) })
        }
        onPress={() => share({ kind: 'backup' })}
      />
      <Divider />
      <LinkRow
        icon="download"
        title={t('settings.export.title')}
        detail={t('settings.export.detail')}
        onPress={
          years && (years.length ? choosingYear.open : () => exportYear(null))
        }
      />
      {making && (
        <View
          role="status"
          className="flex-row items-center gap-3 rounded-xl bg-chip p-3"
        >
          <ActivityIndicator aria-hidden color={palette.accent} />
          <Text className="flex-1">
            {t(`settings.${making.kind}.progress`, {
              percent: Math.round(100 * making.progress),
            })}
          </Text>
        </View>
      )}
      <Banner tone="danger" message={error} />
      {choosingYear.isOpen && (
        <Sheet
          title={t('settings.export.whichYear')}
          onClose={choosingYear.close}
        >
          {years?.map((year) => (
            <LinkRow
              key={year}
              icon="calendar"
              title={String(year)}
              onPress={() => exportYear(year)}
            />
          ))}
        </Sheet>
      )}
    </Section>
  )
}
