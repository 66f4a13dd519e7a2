import {
  addPoints,
  addSections,
  copyOfPoint,
  copyOfSection,
  dependentCount,
  findPoint,
  LIMITS,
  newPoint,
  newSection,
  removePoint,
  removeSection,
  type Section,
  sectionOfPoint,
  stepPoint,
  stepSection,
} from '@loadgate/shared';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type MenuItem, toast } from '../../common';
import { useEditor } from './editor-context';
import { exceedsPointLimit, type ItemSelection, type Selection } from './editor-store';

/** What can be done to a section or a point as a whole, from the outline and from its form. */
export function useItemActions() {
  const { t } = useTranslation();
  const editor = useEditor();

  return useMemo(() => {
    const sectionsNow = () => editor.store.getState().content.sections;

    function grow(sections: Section[], selection?: Selection): boolean {
      if (exceedsPointLimit(sections)) {
        toast(t('field.custom.tooManyPoints', { maximum: LIMITS.templatePoints }));
        return false;
      }
      editor.edit({ sections });
      if (selection) editor.select(selection);
      return true;
    }

    function addPoint(sectionId: string, afterId?: string, point = newPoint()) {
      grow(addPoints(sectionsNow(), sectionId, [point], afterId), { kind: 'point', id: point.id });
    }

    function addSection(afterId?: string, section = newSection()) {
      grow(addSections(sectionsNow(), [section], afterId), { kind: 'section', id: section.id });
    }

    function addPointAfter(pointId: string, point = newPoint()) {
      const home = sectionOfPoint(sectionsNow(), pointId);
      if (home) addPoint(home.id, pointId, point);
    }

    function duplicate({ kind, id }: ItemSelection) {
      const point = kind === 'point' && findPoint(sectionsNow(), id);
      const section = kind === 'section' && sectionsNow().find((other) => other.id === id);
      if (point) addPointAfter(id, copyOfPoint(point));
      if (section) addSection(id, copyOfSection(section));
    }

    function remove({ kind, id }: ItemSelection) {
      const before = sectionsNow();
      const gone = kind === 'point' ? [{ id }] : (before.find((section) => section.id === id)?.points ?? []);
      const sections = (kind === 'point' ? removePoint : removeSection)(before, id);
      const count = dependentCount(sections, new Set(gone.map((point) => point.id)));
      editor.edit({ sections });
      // A later edit would be the one that the toast took back.
      const undo = () => sectionsNow() === sections && editor.undo();
      toast(count > 0 ? t('templates.deletedWithDependents', { count }) : t('templates.deleted'), {
        label: t('templates.undo'),
        onPress: undo,
      });
    }

    function step({ kind, id }: ItemSelection, by: -1 | 1) {
      editor.editSections((sections) => (kind === 'point' ? stepPoint : stepSection)(sections, id, by));
    }

    function moveElsewhere(selection: ItemSelection) {
      editor.select(selection);
      editor.open('move');
    }

    const menuOf = (item: ItemSelection): MenuItem[] => [
      { label: t('templates.moveUp'), icon: 'arrow-up', onPress: () => step(item, -1), testID: 'move-up' },
      {
        label: t('templates.moveDown'),
        icon: 'arrow-down',
        onPress: () => step(item, 1),
        testID: 'move-down',
      },
      {
        label: t('templates.moveTo'),
        icon: 'swap-vertical',
        onPress: () => moveElsewhere(item),
        testID: 'move-to',
      },
      {
        label: t('templates.duplicate'),
        icon: 'content-copy',
        onPress: () => duplicate(item),
        testID: 'duplicate-item',
      },
      {
        label: t('ui.delete'),
        icon: 'trash-can-outline',
        destructive: true,
        onPress: () => remove(item),
        testID: 'delete-item',
      },
    ];

    return { grow, addPoint, addPointAfter, addSection, menuOf };
  }, [editor, t]);
}
