import { PARTS } from './parts';

/** Cells: `shop`, `headline`, `lead`, `code`, `action`, `step1` to `step3`, `contact`. */
export const POSTER = /* typst */ `${PARTS}
// An office printer leaves a white edge anyway.
#set page(paper: paper.at(data.size), margin: 30pt)
#let cells = data.cells
#let code-side = 262pt
#let overlap = 118pt

#let band(it, height, scale) = block(width: 100%, height: height, {
  align(horizon, fitted(it, height, fill: white, scale: scale))
})

#let step(number) = {
  let digit = (..cells.wordmark.paragraphs.first(), words: str(number))
  block(width: 34pt, height: 34pt, radius: 11pt, fill: tone("panel"), {
    align(horizon, paragraph(digit, fill: tone("link"), scale: 0.9))
  })
  v(8pt)
  cell(cells.at("step" + str(number)), scale: 1.15)
}

#set align(center)
#block(
  width: 100%,
  radius: 26pt,
  clip: true,
  fill: gradient.linear(rgb("#2f6ae0"), rgb("#1f56c4"), rgb("#143b8f"), angle: 45deg, space: rgb),
  inset: (x: 36pt, top: 26pt, bottom: overlap + 18pt),
  {
    let disc(radius) = circle(radius: radius, fill: white.transparentize(91%))
    place(top + right, dx: 110pt, dy: -110pt, disc(125pt))
    place(bottom + left, dx: -110pt, dy: overlap + 90pt, disc(95pt))
    band(cells.shop, 44pt, 1.5)
    band(cells.headline, 128pt, 3.1)
    band(cells.lead, 30pt, 1.6)
  },
)
#v(-overlap)
#block(width: code-side, radius: 22pt, fill: white, stroke: tone("rule"), inset: 8pt, cell(cells.code))
#v(12pt)
#cell(cells.action, scale: 1.3)
#v(1fr)
#pad(x: 12pt, grid(columns: (1fr,) * 3, column-gutter: 22pt, ..range(1, 4).map(step)))
#v(1fr)
#block(stroke: (top: 0.5pt + tone("rule")), inset: (top: 12pt, x: 6pt), grid(
  columns: (1fr, auto, auto),
  column-gutter: (24pt, 8pt),
  align: left + horizon,
  fitted(cells.contact, 40pt), mark(28pt), cell(cells.wordmark),
))
`;
