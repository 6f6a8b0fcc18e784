import type { TextFragment } from '@/types/scan.type'

/** A fragment by its centre and its size along the direction of reading. */
export interface Box {
  text: string
  x: number
  y: number
  width: number
  height: number
  /** Radians, clockwise. */
  angle: number
}

/** Null when the fragment has no usable geometry. */
export function toBox(fragment: TextFragment): Box | null {
  return [fromCorners(fragment), fromFrame(fragment)].find(isUsable) ?? null
}

/** The space between two boxes across the page; negative when they overlap. */
export function gapBetween(a: Box, b: Box): number {
  return Math.abs(a.x - b.x) - (a.width + b.width) / 2
}

export function meanHeight(a: Box, b: Box): number {
  return (a.height + b.height) / 2
}

/** How far two boxes are from level with each other, in text heights. */
export function driftBetween(a: Box, b: Box): number {
  return Math.abs(a.y - b.y) / meanHeight(a, b)
}

/** Loose boxes on one row may overlap by a letter or so, but no more. */
export function areSideBySide(a: Box, b: Box): boolean {
  const slack = Math.min(meanHeight(a, b), a.width / 2, b.width / 2)
  return gapBetween(a, b) >= -slack
}

function fromCorners({ text, cornerPoints }: TextFragment): Box | null {
  const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints ?? []
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) return null
  const run = (topRight.x - topLeft.x + bottomRight.x - bottomLeft.x) / 2
  const fall = (topRight.y - topLeft.y + bottomRight.y - bottomLeft.y) / 2
  return {
    text,
    x: (topLeft.x + topRight.x + bottomRight.x + bottomLeft.x) / 4,
    y: (topLeft.y + topRight.y + bottomRight.y + bottomLeft.y) / 4,
    width: Math.hypot(run, fall),
    height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
    angle: Math.atan2(fall, run),
  }
}

function fromFrame({ text, frame }: TextFragment): Box | null {
  if (!frame) return null
  const { left, top, width, height } = frame
  const x = left + width / 2
  const y = top + height / 2
  return { text, x, y, width, height, angle: 0 }
}

function isUsable(box: Box | null): boolean {
  return (
    box !== null &&
    box.width > 0 &&
    box.height > 0 &&
    Number.isFinite(box.x + box.y + box.width + box.height)
  )
}
