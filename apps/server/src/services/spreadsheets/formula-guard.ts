// A spreadsheet runs a CSV cell that starts with one of these. Where its separator is the semicolon,
// a cell also starts after each of those.
const FORMULA_START = /(^|;)(?=['"\s]*[=+\-@＝＋－＠])/g;
const GUARDED_START = /(^|;)'(?=['"\s]*[=+\-@＝＋－＠])/g;

export const guardFormulas = (text: string) => text.replace(FORMULA_START, "$1'");

/** Undoes `guardFormulas` exactly. */
export const unguardFormulas = (text: string) =>
  text.includes("'") ? text.replace(GUARDED_START, '$1') : text;
