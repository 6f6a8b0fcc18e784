// Reanimated skips all of these when the phone asks for reduced motion.
export const MOTION = {
  pressScale: 0.97,
  pop: { scale: 1.3, duration: 160 },
  shake: { distance: 8, duration: 50, times: 5 },
  slide: { duration: 220 },
  stepFill: { duration: 350 },
} as const
