import { useDebounce } from 'use-debounce';

/** What was typed, once typing pauses, so that a word makes one request and not one a letter. */
export const useSearchText = <Text extends string | undefined>(typed: Text) => useDebounce(typed, 200)[0];
