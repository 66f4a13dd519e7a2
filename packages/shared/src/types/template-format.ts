/** The newest template format that this build can judge. `rules/templates/format.ts` says what each one holds. */
export const TEMPLATE_FORMAT = 2;

/** All that an app knows if it names no format. */
export const FIRST_TEMPLATE_FORMAT = 1;

/** In a request, the newest format that the caller knows. In a reply, the server's. */
export const TEMPLATE_FORMAT_HEADER = 'loadgate-template-format';
