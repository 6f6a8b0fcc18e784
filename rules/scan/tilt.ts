import { areSideBySide, driftBetween, type Box } from '@/rules/scan/boxes'
import { sumBy } from '@/utils/sum-by'

const QUARTER_DEGREE = Math.PI / 720
const TRIAL_TILTS = Array.from(
  { length: 49 },
  (_, step) => (step - 24) * QUARTER_DEGREE,
)
// A tilt that pairs each price with the next row's caption lines up almost as
// well as the true one, so a larger tilt has to earn its place.
const COST_PER_RADIAN = 2
const LEVEL_DRIFT = 0.35
const NEIGHBOURS_TRIED = 3

/** Turns the page so that its text runs level. */
export function straighten(boxes: Box[]): Box[] {
  const hasAngles = boxes.some((box) => box.angle !== 0)
  return turn(boxes, hasAngles ? tiltOfText(boxes) : tiltOfLayout(boxes))
}

function turn(boxes: Box[], tilt: number): Box[] {
  const cos = Math.cos(tilt)
  const sin = Math.sin(tilt)
  return boxes.map((box) => ({
    ...box,
    x: box.x * cos + box.y * sin,
    y: box.y * cos - box.x * sin,
  }))
}

// A median weighted by width: the angle of a short fragment is mostly noise,
// and a stamp or a logo set askew must not turn the page.
function tiltOfText(boxes: Box[]): number {
  let remaining = sumBy(boxes, (box) => box.width) / 2
  for (const box of [...boxes].sort((a, b) => a.angle - b.angle)) {
    remaining -= box.width
    if (remaining <= 0) return box.angle
  }
  return 0
}

// Upright boxes hide the tilt, so take the one that lines most of them up.
function tiltOfLayout(boxes: Box[]): number {
  let best = { tilt: 0, score: 0 }
  for (const tilt of TRIAL_TILTS) {
    const score =
      alignment(turn(boxes, tilt)) * (1 - COST_PER_RADIAN * Math.abs(tilt))
    if (score > best.score) best = { tilt, score }
  }
  return best.tilt
}

function alignment(boxes: Box[]): number {
  const downThePage = [...boxes].sort((a, b) => a.y - b.y)
  return downThePage.reduce((sum, box, index) => {
    const mate = downThePage
      .slice(index + 1, index + 1 + NEIGHBOURS_TRIED)
      .find((other) => areSideBySide(box, other))
    const drift = mate ? driftBetween(box, mate) : Infinity
    return sum + Math.max(0, 1 - (drift / LEVEL_DRIFT) ** 2)
  }, 0)
}
