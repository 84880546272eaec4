export const VIEWPORTS = {
  /** Screenshots at this size use 200% text. */
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1280, height: 800 },
};

export type ViewportName = keyof typeof VIEWPORTS;
