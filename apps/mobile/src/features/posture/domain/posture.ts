/** A half-open phone's horizontal hinge, in points from the top of the window. */
export type Hinge = { top: number; height: number };

export type Posture = {
  /** cover: the small outer screen. book: unfolded. tabletop: half-open, standing on one half. */
  layout: 'phone' | 'cover' | 'book' | 'tabletop';
  /** Whether the main actions sit in a side bar, because height is scarce. */
  sideBar: boolean;
  hinge?: Hinge;
};

const COVER_MAX_PT = 480;
const BOOK_MIN_WIDTH_PT = 600;

export function postureOf(window: { width: number; height: number }, hinge?: Hinge): Posture {
  const { width, height } = window;
  if (hinge) return { layout: 'tabletop', sideBar: false, hinge };
  if (Math.max(width, height) <= COVER_MAX_PT) return { layout: 'cover', sideBar: true };
  const isUnfolded = width >= BOOK_MIN_WIDTH_PT && height > COVER_MAX_PT;
  return { layout: isUnfolded ? 'book' : 'phone', sideBar: width > height };
}
