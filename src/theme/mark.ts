// The forget-me-not mark, in a 100 × 100 view box centred on (50, 50).
// After a change, run dev/scripts/render-app-icons.ts to update assets/.

/** The petal that points up. Rotate it around the centre by each of `PETAL_ANGLES`. */
export const PETAL_PATH =
  "M50 50C46 39 31.5 29 31.5 17C31.5 6 41 -0.5 50 5C59 -0.5 68.5 6 68.5 17C68.5 29 54 39 50 50Z";

export const PETAL_ANGLES = [0, 72, 144, 216, 288] as const;
export const RING_RADIUS = 15;
export const CENTER_RADIUS = 10.5;

export const MARK_COLORS = { petal: "#6C8CFF", ring: "#FFFFFF", center: "#F2C14E" } as const;
