export interface Settings {
  businessName: string
  /** Thousandths of a percent. */
  taxRate: number
  receiptFooter: string
  lastUnlockAt: number | null
  lastBackupAt: number | null
  /** True while the phone is in a customer's hands. */
  customerMode: boolean
}
