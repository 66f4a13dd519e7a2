import { checkTitle, type Check } from '@loadgate/shared';
import { useReader } from '../../hooks/useReader';
import { ThumbnailStrip } from '../media/ThumbnailStrip';
import { shownSource, type ShownFiles } from './inspection-media';

/** A draft's photos of one answer, to look at only. */
export function AnswerPhotos({ check, files }: { check: Check; files: ShownFiles }) {
  const label = checkTitle(check, useReader());
  const items = check.answer.photoIds.flatMap((id) => {
    const file = files[id];
    return file ? [{ id, source: shownSource(file), label }] : [];
  });
  return <ThumbnailStrip items={items} />;
}
