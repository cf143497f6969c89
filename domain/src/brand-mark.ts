/** The mark's shapes, shared by the app, its icons and the PDFs. */
export const PLASTER = {
  strip: { x: -40, y: -15, width: 80, height: 30, rx: 15 },
  pad: { x: -14, y: -15, width: 28, height: 30 },
  dots: [-5.5, 5.5].flatMap((cx) => [-5.5, 5.5].map((cy) => ({ cx, cy, r: 2.6 }))),
};

export const MARK_COLORS = {
  strip: '#ffffff',
  pad: '#bfdbfe',
  dots: '#2563eb',
};
