import checkout from '@/i18n/en/checkout.json'
import closing from '@/i18n/en/closing.json'
import common from '@/i18n/en/common.json'
import customer from '@/i18n/en/customer.json'
import exportColumns from '@/i18n/en/export-columns.json'
import lines from '@/i18n/en/lines.json'
import menu from '@/i18n/en/menu.json'
import message from '@/i18n/en/message.json'
import orders from '@/i18n/en/orders.json'
import photo from '@/i18n/en/photo.json'
import pin from '@/i18n/en/pin.json'
import purchases from '@/i18n/en/purchases.json'
import receipt from '@/i18n/en/receipt.json'
import refusals from '@/i18n/en/refusals.json'
import register from '@/i18n/en/register.json'
import reports from '@/i18n/en/reports.json'
import sales from '@/i18n/en/sales.json'
import settings from '@/i18n/en/settings.json'
import setup from '@/i18n/en/setup.json'
import tabs from '@/i18n/en/tabs.json'
import validation from '@/i18n/en/validation.json'

export const en = {
  checkout,
  closing,
  common,
  customer,
  exportColumns,
  lines,
  menu,
  message,
  orders,
  photo,
  pin,
  purchases,
  receipt,
  refusals,
  register,
  reports,
  sales,
  settings,
  setup,
  tabs,
  validation,
}
