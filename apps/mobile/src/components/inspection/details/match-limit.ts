/** How many matches to list: many before anything is typed, then few, so that typing stays fast. */
export const matchLimit = (query: string) => (query.trim() ? 8 : 30);
