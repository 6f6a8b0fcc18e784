import { useState } from 'react'

import { useDevice } from '@/providers/device-provider'

/** One id for the life of a form, so that saving twice makes one record. */
export function useNewId() {
  const { crypto } = useDevice()
  return useState(() => crypto.uuid())[0]
}
