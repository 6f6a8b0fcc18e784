import type { Photo } from '@/types/photo.type'

export const storedPhoto = (name: string | null): Photo | null =>
  name === null ? null : { name }

/** A form's fields, with the photo that was just taken if there is one. */
export const withNewPhoto = <Fields extends { photo: Photo | null }>(
  fields: Fields,
  temporaryUri: string | undefined,
): Fields => (temporaryUri ? { ...fields, photo: { temporaryUri } } : fields)
