/** A run of recognised text and where it lies on the photo, in pixels. */
export interface TextFragment {
  text: string
  frame?: { left: number; top: number; width: number; height: number }
  /** Clockwise from the top left corner of the text. */
  cornerPoints?: readonly { x: number; y: number }[]
}

export interface ReceiptLineReading {
  description: string
  amountCents: number
}

/** What a receipt says. A field that was not found is null. */
export interface ReceiptReading {
  vendor: string | null
  /** YYYY-MM-DD */
  date: string | null
  totalCents: number | null
  lines: ReceiptLineReading[]
}

export interface MenuItemReading {
  name: string
  priceCents: number
}

export interface MenuReading {
  items: MenuItemReading[]
}
