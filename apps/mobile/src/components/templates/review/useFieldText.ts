import {
  type FieldHolder,
  LANGUAGES,
  localize,
  pointsById,
  type Section,
  type TemplateField,
  templateFieldText,
} from '@loadgate/shared';
import { useMemo } from 'react';
import { useReader } from '../../../hooks/useReader';
import { useMasterData, useSession } from '../../../stores';

/** Puts a field's value in words. A condition may name a point of either list of sections. */
export function useFieldText(sections: readonly Section[], others?: readonly Section[]) {
  const reader = useReader();
  const { sheets, products, ownFields, documentTypes } = useMasterData();
  const branches = useSession((session) => session.branches);

  return useMemo(() => {
    const names = {
      points: pointsById([...(others ?? []), ...sections]),
      ownFields: ownFields.all,
      nameOf: (id: string) =>
        branches.find((branch) => branch.id === id)?.name ??
        products.get(id)?.name ??
        (localize(sheets.get(id)?.title ?? documentTypes.get(id)?.name, reader.languages) || undefined),
    };
    const textOf = (holder: FieldHolder, field: TemplateField, languages = reader.languages) =>
      templateFieldText(holder, field, names, { ...reader, languages });

    /** Two values, in the first language that they differ in; `language` names it where it is not the reader's. */
    function compare(one: FieldHolder, other: FieldHolder, field: TemplateField) {
      const inLanguage = (language: (typeof LANGUAGES)[number]) =>
        [one, other].map(
          (holder) =>
            textOf(holder, field, [language, ...reader.languages]) || reader.t('templates.value.none'),
        );
      const language =
        [reader.language, ...LANGUAGES].find((tag) => new Set(inLanguage(tag)).size > 1) ?? reader.language;
      const [first = '', second = ''] = inLanguage(language);
      return { first, second, language: language === reader.language ? undefined : language };
    }
    return { textOf, compare };
  }, [sections, others, reader, sheets, products, ownFields, documentTypes, branches]);
}
