import * as editor from './skia-editor';

export async function loadEditor() {
  return editor;
}
