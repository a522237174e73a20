/** A4, in millimetres. */
export const PAPER = { width: 210, height: 297, margin: 14 };

/** The measures that both the style sheet and the fitting of page one work from, in millimetres. */
export const PAGE = {
  width: PAPER.width - 2 * PAPER.margin,
  // A little short of the paper's, because print engines round differently.
  height: PAPER.height - 2 * PAPER.margin - 4,
  gutter: 28,
  letterhead: 17,
  letterheadWithLongName: 24,
  footer: 12,
  sectionPadding: 1.7,
  cellPadding: 0.55,
  cellGap: 3,
  paragraphGap: 0.5,
  indent: 4.5,
  calendar: 29,
};

export const LINE_HEIGHT = 1.3;
