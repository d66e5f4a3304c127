export const WINDOW_SIZE = { width: 390, height: 844 };

export const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
