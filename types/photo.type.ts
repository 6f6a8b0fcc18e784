/** In a form: one that is stored already, or one that was just taken. */
export type Photo = { name: string } | { temporaryUri: string }
