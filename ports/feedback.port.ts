export interface Feedback {
  /** Android shows the title alone, so it carries the whole meaning. */
  toast(title: string, kind: 'done' | 'error'): void
  haptic(kind: 'tap' | 'success'): void
}
