// A spreadsheet runs a cell that starts with one of these, unless an apostrophe comes first. Text that already
// starts with apostrophes gets one more, so that taking one off always gives the original back.
export const LOOKS_LIKE_FORMULA = /^'*[=+\-@\t\r]/;

export const withoutFormulaGuard = (cell) => (cell[0] === "'" && LOOKS_LIKE_FORMULA.test(cell) ? cell.slice(1) : cell);
