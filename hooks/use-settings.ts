import { useSuspenseQuery } from '@tanstack/react-query'

import { resident } from '@/hooks/use-read'
import { useWrite } from '@/hooks/use-write'
import { useTill } from '@/providers/till-provider'
import { getSettings, updateSettings } from '@/repositories/settings.repository'

export const settingsQuery = resident('settings', getSettings)

/** Null during the first run. */
export const useStoredSettings = () =>
  useSuspenseQuery(settingsQuery(useTill().db)).data

export function useSettings() {
  const settings = useStoredSettings()
  if (!settings) throw new Error('The bakery has not been set up')
  return settings
}

export const useUpdateSettings = () =>
  useWrite(updateSettings, { changes: ['settings'] })
