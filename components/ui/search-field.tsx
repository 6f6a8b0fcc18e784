import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { useNoteActivity } from '@/providers/screen-provider'
import { cn } from '@/utils/cn'

interface SearchFieldProps {
  label: string
  value: string
  onChange: (value: string) => void
  /** For a field that opens on request: it takes focus, and its cross closes it. */
  onClose?: () => void
  className?: string
}

export function SearchField({
  label,
  value,
  onChange,
  onClose,
  className,
}: SearchFieldProps) {
  const { t } = useTranslation()
  const noteActivity = useNoteActivity()

  function clear() {
    onChange('')
    onClose?.()
  }

  return (
    <View
      className={cn(
        'flex-row items-center rounded-full bg-chip pl-4',
        className,
      )}
    >
      <Icon name="search" tone="muted" size={16} />
      <TextInput
        role="searchbox"
        aria-label={label}
        maxLength={100}
        autoCorrect={false}
        autoFocus={!!onClose}
        maxFontSizeMultiplier={1.6}
        placeholder={label}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 px-2 font-normal text-[16px] text-ink placeholder:text-muted web:outline-none"
        value={value}
        onChange={noteActivity}
        onChangeText={onChange}
      />
      {(value !== '' || onClose) && (
        <IconButton
          icon="x"
          fill="none"
          label={t('common.clearSearch')}
          onPress={clear}
        />
      )}
    </View>
  )
}
