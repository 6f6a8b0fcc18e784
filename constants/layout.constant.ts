/** From this width, the cart stands beside the grid. */
export const WIDE_SCREEN = 768
