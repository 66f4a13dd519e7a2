import { movedItem, placeName, placePoint, removePoint, removeSection, type Section } from '@loadgate/shared';
import { useReader } from '../../../hooks/useReader';
import { type Option, OptionSheet } from '../../common';
import { useEditor } from '../editor/editor-context';

type Destination = Omit<Option, 'value'> & { move: () => Section[] };

/** Every place that the selected point or section could go to, with search. */
export function MoveSheet({ onClose }: { onClose: () => void }) {
  const reader = useReader();
  const { t } = reader;
  const editor = useEditor();
  const {
    selection,
    content: { sections },
  } = editor.store.getState();
  if (!selection || selection.kind === 'settings') return null;
  const { id } = selection;
  const from = sections.findIndex((section) => section.id === id);

  const forSection = (): Destination[] => [
    { label: t('templates.move.first'), move: () => movedItem(sections, from, 0) },
    ...removeSection(sections, id).map((section, index) => ({
      label: t('templates.move.after', { name: placeName({ section }, reader) }),
      move: () => movedItem(sections, from, index + 1),
    })),
  ];
  const forPoint = () =>
    removePoint(sections, id).flatMap((section): Destination[] => {
      const title = placeName({ section }, reader);
      return [
        {
          label: t('templates.move.startOf', { name: title }),
          icon: 'format-vertical-align-top',
          move: () => placePoint(sections, id, section.id, 0),
        },
        ...section.points.map((point, index) => ({
          label: t('templates.move.after', { name: placeName({ section, point }, reader) }),
          detail: title,
          move: () => placePoint(sections, id, section.id, index + 1),
        })),
      ];
    });
  const destinations = selection.kind === 'point' ? forPoint() : forSection();

  return (
    <OptionSheet
      title={t('templates.moveTo')}
      options={destinations.map((destination, index) => ({ ...destination, value: String(index) }))}
      selected={[]}
      onClose={onClose}
      onPick={({ value }) => {
        editor.editSections((unmoved) => destinations[Number(value)]?.move() ?? unmoved);
        onClose();
      }}
    />
  );
}
