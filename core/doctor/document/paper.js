/** A4, in millimetres. */
export const PAPER = { width: 210, height: 297, margin: 14 };

/** The measures that both the style sheet and the fitting of a page work from, in millimetres. */
export const PAGE = {
  width: PAPER.width - 2 * PAPER.margin,
  // A little short of the paper's, because print engines round differently.
  height: PAPER.height - 2 * PAPER.margin - 4,
  gutter: 27,
  letterhead: 16,
  letterheadWithLongName: 24,
  heading: 10,
  footer: 12.5,
  sectionPadding: 1.2,
  cellPadding: 0.15,
  ruledCellPadding: 0.5,
  cellGap: 2,
  paragraphGap: 0.4,
  indent: 4.5,
  calendar: 24,
  band: 4,
  chartRow: 8,
  chartFoot: 8,
  weekChart: 23,
};

export const LINE_HEIGHT = 1.25;
export const SMALLEST_POINTS = 8;
export const MM_PER_POINT = 25.4 / 72;
