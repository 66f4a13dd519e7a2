// Everything that needs Skia, behind one import, so that the browser build keeps it in one chunk.
export { AnnotationEditor } from './AnnotationEditor';
export { openDrawable } from './open-drawable';
export { flattenMarks } from './paint-marks';
