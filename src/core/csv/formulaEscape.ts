// Leading apostrophes are matched too, so that unescaping is the exact inverse of escaping.
const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PREFIX.test(text)
    ? text.slice(1)
    : text;
}
