import { MARK_SVG } from '../../mark-svg';
import { FAMILIES } from '../font-files';
import { COLORS, MARGINS, STYLES } from '../theme';

export const THEME = {
  colors: COLORS,
  margins: MARGINS,
  styles: STYLES,
  families: FAMILIES,
  mark: MARK_SVG,
};

/** What every template starts with. People's words reach it only as JSON, so they are never markup. */
export const PARTS = /* typst */ String.raw`
#let theme = json(bytes(sys.inputs.theme))
#let data = json(bytes(sys.inputs.data))
#let tone(name) = rgb(theme.colors.at(name))
#let paper = (A4: "a4", LETTER: "us-letter")

#set document(title: data.at("title", default: none))
// With no fallback, the machine's own fonts stay out.
#set text(lang: data.language, fallback: false, hyphenate: false, overhang: false, cjk-latin-spacing: none)
#set text(top-edge: 0.86em, bottom-edge: -0.14em)
#set par(spacing: 0pt, linebreaks: "simple")
#set block(spacing: 0pt)
#show heading: it => it.body

#let mark(side) = image(bytes(theme.mark), format: "svg", width: side)

// Typst breaks lines between words only. It finds them itself in scripts that have no spaces.
#let long-word = regex("[^\\s\\p{Han}\\p{Hira}\\p{Kana}\\p{Thai}\\p{Lao}\\p{Khmer}\\p{Mymr}]{14,}")
#let wrapped(words) = if words.contains(long-word) {
  layout(room => {
    show long-word: word => context {
      if measure(word).width > room.width { word.text.clusters().join(box()) } else { word }
    }
    par(words)
  })
} else { par(words) }

#let arabic = regex("\\p{Arabic}")

#let paragraph(it, fill: auto, scale: 1, fit: wrapped) = {
  let (font, size, leading, color) = theme.styles.at(it.style)
  let families = theme.families
  let gap = (leading - size) * scale * 1pt
  let fonts = (..families.text, families.emoji, families.han.at(it.han), ..families.han.values())
  if font == "display" { fonts.insert(0, families.display) }
  // So that its spaces and joiners are shaped along with its letters.
  if "rightToLeftFamily" in it { fonts.insert(0, it.rightToLeftFamily) }
  // The block is as wide as its longest line, so a short line from the right stays by its label.
  block(inset: (y: gap / 2), {
    set text(
      font: fonts,
      weight: (display: 800, bold: 600, regular: 400).at(font),
      size: size * scale * 1pt,
      fill: if fill == auto { tone(color) } else { fill },
      dir: if "rightToLeftFamily" in it { rtl } else { ltr },
      // Readers take the room that it makes within an Arabic word for a space.
      kerning: not it.words.contains(arabic),
    )
    set par(leading: gap)
    if it.words.trim() == "" { v(1em) } else { fit(it.words) }
  })
}

#let cell(it, ..look) = {
  set align((center: center, right: right).at(it.align)) if "align" in it
  if "photo" in it {
    let side = it.width * 1pt
    image(it.photo, width: side, height: side, fit: "contain")
  }
  if "qr" in it { image(bytes(it.qr.svg), format: "svg", width: 100%, alt: it.qr.value) }
  if "signed" in it { v(28pt) + line(length: 100%, stroke: 0.5pt) + v(2pt) }
  for each in it.paragraphs { paragraph(each, ..look) }
}

// A cell at that scale, or as much smaller as the height demands.
#let fitted(it, height, scale: 1, ..look) = layout(room => {
  for tenths in range(10, 2, step: -1) {
    let drawn = cell(it, scale: scale * tenths / 10, ..look)
    if tenths == 3 or measure(drawn, width: room.width).height <= height { return drawn }
  }
})
`;
