import { PARTS } from './parts';

const SECTIONS = /* typst */ `${PARTS}
// A thermal printer has no greys.
#let on-roll = data.size == "ROLL"
#let ink = if on-roll { black } else { auto }
#let looks = (
  plain: (inset: (y: 2pt)),
  spaced: (inset: (y: 5pt)),
  ruled: (inset: (y: 4pt), stroke: (bottom: 0.5pt + if on-roll { black } else { tone("rule") })),
  panel: (inset: (x: 16pt, y: 12pt), radius: 10pt, fill: tone("panel")),
)

#let row(it) = block(
  width: 100%,
  breakable: it.long,
  sticky: it.at("keepWithNext", default: false),
  ..looks.at(it.at("look", default: "plain")),
  grid(
    columns: it.cells.map(each => if "width" in each { each.width * 1pt } else { 1fr }),
    column-gutter: if on-roll { 6pt } else { 16pt },
    align: if it.cells.any(each => "qr" in each) { horizon } else { top },
    ..it.cells.map(cell.with(fill: ink)),
  ),
)

#let sections = for it in data.sections {
  if "heading" in it { heading(row(it.heading)) }
  if "header" in it {
    grid(columns: 1fr, grid.header(row(it.header)), ..it.rows.map(row))
  } else {
    if "heading" in it { v(3pt) }
    it.rows.map(row).join()
  }
  v(if on-roll { 6pt } else { 10pt }, weak: true)
}
`;

export const SHEETS = /* typst */ `${SECTIONS}
#let margins = theme.margins
#set page(
  paper: paper.at(data.size),
  margin: (x: margins.side * 1pt, top: margins.top * 1pt, bottom: margins.bottom * 1pt),
  footer-descent: 0pt,
  footer: context align(bottom, pad(bottom: 24pt, {
    let (page, pages) = (here().page(), counter(page).final().first())
    // In the last page's margin, so that it never takes a page of its own.
    if page == pages { cell(data.cells.smallPrint) + v(5pt) }
    let number = data.cells.pageNumber.paragraphs.first()
    number.words = number.words.replace("{page}", str(page)).replace("{pages}", str(pages))
    grid(columns: (1fr, auto), column-gutter: 16pt, cell(data.cells.title), paragraph(number))
  })),
)

#grid(
  columns: (auto, 1fr, auto),
  column-gutter: 9pt,
  mark(28pt), cell(data.cells.wordmark), cell(data.cells.kind),
)
#v(14pt)
#sections
`;

export const ROLL = /* typst */ `${SECTIONS}
// Such a printer reaches the middle 72 mm.
#set page(width: 80mm, height: auto, margin: (x: 5mm, top: 4mm, bottom: 8mm))
#sections
#cell(data.cells.smallPrint, fill: ink)
`;
