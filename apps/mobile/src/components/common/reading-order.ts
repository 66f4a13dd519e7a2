const RIGHT_TO_LEFT_MARK = '\u200f';

/**
 * Makes a line that mixes Arabic with plates and names read from the right, part by part. Left alone, its first
 * letter sets its direction, and the day of a date joins the Latin name before it.
 */
export const inReadingOrder = (text: string) =>
  /[a-z]/i.test(text) && /[\u0621-\u064a]/.test(text)
    ? RIGHT_TO_LEFT_MARK + text.replaceAll(' · ', ` ·${RIGHT_TO_LEFT_MARK} `)
    : text;
