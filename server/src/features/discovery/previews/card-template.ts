import { PARTS } from '../../../pdf/templates/parts';

/** A point is a pixel. Cells: `wordmark`, `name`, `address`, `badge`. */
export const CARD_TEMPLATE = /* typst */ `${PARTS}
#let cells = data.cells
#set page(
  width: data.width * 1pt,
  height: data.height * 1pt,
  margin: data.margin * 1pt,
  fill: none,
)

#let star = polygon(fill: rgb("#f59e0b"), ..range(10).map(corner => {
  let radius = if calc.even(corner) { 19pt } else { 9pt }
  (18pt + radius * calc.sin(corner * 36deg), 19pt - radius * calc.cos(corner * 36deg))
}))
#let beside(gap, ..parts) = grid(columns: parts.pos().len(), column-gutter: gap, align: horizon, ..parts)

#beside(20pt, box(fill: white, radius: 20pt, inset: 2pt, mark(64pt)), cell(cells.wordmark, fill: white, scale: 2.35))
#v(1fr)
#fitted(cells.name, 185pt, fill: white, scale: 4.5)
#fitted(cells.address, 88pt, fill: rgb("#dbeafe"), scale: 3.25)
#v(1fr)
#block(height: 72pt, fill: white, radius: 36pt, inset: (x: 32pt), align(horizon, {
  beside(12pt, ..if data.rated { (star,) }, cell(cells.badge, scale: 2.15))
}))
`;
