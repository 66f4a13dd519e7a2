import MarkdownIt from 'markdown-it';

export interface TextRun {
  text: string;
  bold: boolean;
}

export interface TextBlock {
  heading: boolean;
  /** How many lists the block is inside. */
  depth: number;
  /** The bullet or number, on the first block of a list item. */
  marker?: string;
  runs: TextRun[];
}

// Everything else is off, so HTML, links and images stay the characters that were typed.
const markdown = new MarkdownIt('zero').enable(['heading', 'list', 'emphasis', 'newline', 'escape']);

type Token = ReturnType<typeof markdown.parse>[number];

/** Reads a sheet's text: `#` headings, `-` and `1.` lists and `**bold**`. */
export function parseFormattedText(source: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  /** The next number of each open list; null for bullets. */
  const lists: (number | null)[] = [];
  let heading = false;
  let marker: string | undefined;

  for (const token of markdown.parse(source, {})) {
    switch (token.type) {
      case 'heading_open':
      case 'heading_close':
        heading = token.nesting === 1;
        break;
      case 'bullet_list_open':
        lists.push(null);
        break;
      case 'ordered_list_open':
        lists.push(Number(token.attrGet('start') ?? 1));
        break;
      case 'bullet_list_close':
      case 'ordered_list_close':
        lists.pop();
        break;
      case 'list_item_open': {
        const number = lists.pop() ?? null;
        lists.push(number === null ? null : number + 1);
        marker = number === null ? '•' : `${number}.`;
        break;
      }
      case 'list_item_close':
        // An item with nothing but its number, such as a line that reads "2019.", is still shown.
        if (marker) blocks.push({ heading: false, depth: lists.length, marker, runs: [] });
        marker = undefined;
        break;
      case 'inline':
        blocks.push({ heading, depth: lists.length, marker, runs: runsOf(token.children ?? []) });
        marker = undefined;
    }
  }
  return blocks;
}

function runsOf(tokens: readonly Token[]): TextRun[] {
  const runs: TextRun[] = [];
  let bold = 0;
  for (const token of tokens) {
    if (token.tag === 'strong') bold += token.nesting;
    else {
      // A single star is far more often "2*6 kg" than italics, so it stays.
      const text = token.tag === 'br' ? '\n' : token.tag === 'em' ? token.markup : token.content;
      if (text) runs.push({ text, bold: bold > 0 });
    }
  }
  return runs;
}
