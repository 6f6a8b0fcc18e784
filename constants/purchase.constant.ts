export const PURCHASE_CATEGORIES = [
  'ingredients',
  'packaging',
  'other',
] as const
