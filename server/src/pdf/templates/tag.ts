import { PARTS } from './parts';

/** 62 by 29 mm, which suits both a cut label and an endless one. Cells: `code`, `reference`, `details`. */
export const TAG = /* typst */ `${PARTS}
#set page(width: 62mm, height: 29mm, margin: (left: 1mm, right: 2.5mm, y: 1.5mm))

#let shortened(words) = layout(room => {
  let fits(line) = measure(line).width <= room.width
  if fits(words) { return words }
  let kept = ""
  for letter in words.clusters() {
    if not fits(kept + letter + "…") { break }
    kept += letter
  }
  kept.trim() + "…"
})

#let shrunk(words) = layout(room => {
  box(text(size: calc.min(1, 0.99 * room.width / measure(words).width) * 1em, words))
})

#grid(
  columns: (25mm, 1fr),
  rows: 100%,
  align: horizon,
  cell(data.cells.code),
  {
    cell(data.cells.reference, fill: black, scale: 0.9, fit: shrunk)
    cell(data.cells.details, fill: black, scale: 0.9, fit: shortened)
  },
)
`;
