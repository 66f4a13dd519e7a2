// Every text arrives as a JSON string, which Typst sets as it is and never reads as markup.
#let report = json(bytes(sys.inputs.report))

#let ink = rgb("#212121")
#let muted = rgb("#616161")
#let rule = 0.5pt + rgb("#E0E0E0")
#let solid = (ok: rgb("#2E7D32"), nok: rgb("#C62828"), remark: rgb("#FFB300"), na: muted)
#let tint = (ok: rgb("#E8F5E9"), nok: rgb("#FFEBEE"), remark: rgb("#FFF3E0"), na: rgb("#F5F5F5"))

#set document(title: report.documentTitle)
#set text(font: ("Noto Sans", "Noto Sans Arabic"), size: 9.5pt, fill: ink, lang: report.language)
#set par(leading: report.lineGap * 1em)
#set page(
  paper: "a4",
  margin: (x: 16mm, top: 16mm, bottom: 20mm),
  footer: context text(size: 8pt, fill: muted, grid(
    columns: (1fr, auto),
    report.footer,
    {
      if report.partCount > 1 [#report.headings.part #report.part / #report.partCount · ]
      [#report.headings.page #counter(page).display() / #counter(page).final().first()]
    },
  )),
)
#set table(stroke: (x: none, y: rule), inset: (x: 5pt, y: 6pt))
#show heading.where(level: 1): set text(size: 13pt, fill: rgb("#1565C0"))
#show heading.where(level: 1): set block(above: 18pt, below: 9pt)
#show heading.where(level: 2): set text(size: 10.5pt)
#show heading.where(level: 2): set block(above: 13pt, below: 7pt)

// Amber is too light to be read as text, or under white text, so it always lies under dark text.
#let toned(tone, word) = if tone == "remark" {
  box(fill: solid.remark, radius: 2pt, inset: (x: 3pt), outset: (y: 3pt), strong(word))
} else {
  text(weight: "bold", fill: solid.at(tone), word)
}
#let over(first, ..rest) = (first, ..rest.pos().filter(line => line != "").map(line => text(fill: muted, line))).join(linebreak())

#let picture(entry, height) = block(breakable: false, {
  block(width: 100%, height: height, stroke: rule, inset: 1pt, below: 6pt, align(center + horizon, if entry.file == none {
    text(fill: muted, entry.absence)
  } else {
    image(entry.file, width: 100%, height: 100%, fit: "contain", alt: entry.caption)
  }))
  text(size: 8.5pt, entry.caption)
})

#let pass-block(pass) = block(width: 100%, stroke: rule, radius: 6pt, inset: 10pt, above: 9pt, breakable: false, grid(
  columns: (1fr, auto),
  gutter: 10pt,
  align: horizon,
  {
    text(fill: muted, pass.title)
    block(above: 9pt, below: 12pt, text(size: 20pt, weight: "bold", pass.number))
    grid(columns: (auto, 1fr), gutter: 8pt, ..pass.rows.map(row => (text(fill: muted, row.label), row.value)).flatten())
    text(size: 8.5pt, fill: muted, pass.note)
  },
  if pass.code != none { image(bytes(pass.code.svg), format: "svg", width: 44mm, alt: pass.code.alt) },
))

// A very long report comes in parts, each with some of the rows. A heading is repeated where its rows go on.
#if report.part == 1 {
  text(fill: muted, report.title)
  block(width: 100%, inset: 14pt, radius: 6pt, above: 9pt, fill: solid.at(report.tone), text(fill: if report.tone == "remark" { ink } else { white }, {
    block(below: 12pt, text(size: 24pt, weight: "bold", report.result))
    text(size: 12pt, report.subject)
  }))
  for note in report.notes { block(width: 100%, inset: 8pt, radius: 4pt, above: 6pt, fill: tint.remark, note) }
  if report.at("pass", default: none) != none { pass-block(report.pass) }
  if not report.hasFindings [
    = #report.headings.findings
    #report.noFindings
  ]
}

#if report.findings.len() > 0 [
  = #report.headings.findings
  #table(
    columns: (auto, 1fr),
    fill: (_, row) => tint.at(report.findings.at(row).tone),
    ..report.findings.map(row => (toned(row.tone, row.severity), over(strong(row.title), ..row.lines))).flatten(),
  )
]

#if report.details.len() > 0 [
  = #report.headings.details
  #table(
    columns: (auto, 1fr, auto, 1fr),
    ..report.details.map(row => (text(fill: muted, row.label), row.value)).flatten(),
  )
]

#if report.comment != "" [
  = #report.headings.comment
  #report.comment
]

#if report.groups.len() > 0 [= #report.headings.answers]
#for group in report.groups {
  heading(level: 2, group.title)
  table(
    columns: (3fr, 2fr, 20mm),
    fill: (_, row) => if group.rows.at(row).tone == "nok" { tint.nok },
    ..group.rows.map(row => (over(row.label, row.requirement), over(row.value, row.comment), align(end, toned(row.tone, row.verdict)))).flatten(),
  )
}

#if report.photos.len() > 0 [
  = #report.headings.photos
  #grid(columns: (1fr, 1fr), gutter: 10pt, ..report.photos.map(entry => picture(entry, 64mm)))
]

#if report.signatures.len() > 0 [
  = #report.headings.signatures
  #grid(columns: (1fr, 1fr), gutter: 10pt, ..report.signatures.map(entry => picture(entry, 28mm)))
]
