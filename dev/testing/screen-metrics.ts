export const WINDOW_SIZE = { width: 390, height: 844 };

export const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
export const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, ...WINDOW_SIZE },
  insets: SAFE_AREA_INSETS,
};
