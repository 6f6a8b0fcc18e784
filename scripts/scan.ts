// Runs the app's row building and parsers on text that is already recognised,
// so that they can be scored against labelled documents without a phone.
//
// Each line of standard input is one document:
//   {"kind": "receipt" | "menu", "fragments": [{text, frame, cornerPoints}]}
// Each gets one line of standard output, in the same order:
//   receipt  {"vendor", "date", "totalCents", "lines"}, null where not found
//   menu     {"items": [{"name", "priceCents"}]}
import { createInterface } from 'node:readline'

import { z } from 'zod'

import { parseMenu } from '@/rules/scan/menu'
import { parseReceipt } from '@/rules/scan/receipt'
import { buildRows } from '@/rules/scan/rows'

const PARSERS = { receipt: parseReceipt, menu: parseMenu }

const documentSchema = z.object({
  kind: z.enum(['receipt', 'menu']),
  fragments: z.array(
    z.object({
      text: z.string(),
      frame: z
        .object({
          left: z.number(),
          top: z.number(),
          width: z.number(),
          height: z.number(),
        })
        .optional(),
      cornerPoints: z
        .array(z.object({ x: z.number(), y: z.number() }))
        .optional(),
    }),
  ),
})

createInterface({ input: process.stdin }).on('line', (line) => {
  if (line.trim() === '') return
  const { kind, fragments } = documentSchema.parse(JSON.parse(line))
  console.log(JSON.stringify(PARSERS[kind](buildRows(fragments))))
})
