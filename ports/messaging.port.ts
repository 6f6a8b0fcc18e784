export interface Sms {
  isAvailable(): Promise<boolean>
  /** Android never tells whether the message went, so it answers unknown. */
  compose(
    phone: string,
    text: string,
  ): Promise<'sent' | 'cancelled' | 'unknown'>
}

export interface Clipboard {
  copy(text: string): Promise<void>
}
