import type { PagePrinter } from './print-page.types';

const ID = 'printed-page';
const ONLY_THE_PAGE = `
  @media screen { #${ID} { display: none } }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: #fff !important; color-scheme: light }
    body > :not(#${ID}) { display: none !important }
  }`;

/** Prints from the app's own page, since tablets' browsers print a frame's parent instead of the frame. */
export const pagePrinter: PagePrinter = {
  async print({ html }) {
    document.getElementById(ID)?.remove();
    const page = Object.assign(document.createElement('div'), { id: ID });
    page.append(Object.assign(document.createElement('style'), { textContent: ONLY_THE_PAGE }));
    page.attachShadow({ mode: 'open' }).innerHTML = html;
    document.body.append(page);
    // Android says "afterprint" before it has drawn the page, so it stays until the user is back in the app.
    for (const type of ['pointerdown', 'keydown'])
      addEventListener(type, () => page.remove(), { once: true, capture: true });
    window.print();
  },
};
