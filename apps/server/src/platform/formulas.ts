/** What a spreadsheet would run as a formula, behind any apostrophes. Numbers reads wide signs too. */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

/** A leading apostrophe keeps a cell text. Text that looks guarded gets one more, to read back whole. */
export function guardFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
