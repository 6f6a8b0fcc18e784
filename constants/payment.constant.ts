export const PAYMENT_METHODS = ['cash', 'card', 'tap_to_pay', 'other'] as const
