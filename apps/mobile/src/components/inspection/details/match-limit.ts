/** A list to scroll through at first; then a screenful, which keeps up with typing. */
export const matchLimit = (query: string) => (query.trim() ? 8 : 30);
