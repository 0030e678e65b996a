/** Metres, Y up. The stage floor is a disc at y = 0 round the origin; the audience is at +Z. */
export interface Vec3 {
  x: number
  y: number
  z: number
}
