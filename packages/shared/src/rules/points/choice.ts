import { z } from 'zod';
import { hasNoText, localize } from '../text';
import { accept, definePointType, refuse } from './point-rules';
import { type ChoiceOption, choiceOptionSchema, flagColumn, optionIdSchema, yesNoText } from './settings';

const settings = {
  options: z
    .array(z.union([optionIdSchema, choiceOptionSchema]))
    .max(200)
    .optional(),
  multiple: z.boolean().optional(),
};

/** A plain string is an option that reads the same in every language. */
export const choiceOptions = ({ options = [] }: z.infer<z.ZodObject<typeof settings>>): ChoiceOption[] =>
  options.map((option) => (typeof option === 'string' ? { id: option, label: { und: option } } : option));

export const choicePoint = definePointType(settings, {
  needsValue: true,
  judge(point, { value }) {
    const ids = new Set([value].flat());
    const chosen = choiceOptions(point).filter(({ id }) => ids.has(id));
    const [first] = chosen;
    if (!first || chosen.length !== ids.size || (!point.multiple && ids.size > 1))
      return refuse('invalidValue');
    return accept(point.multiple ? chosen.map(({ id }) => id) : first.id, !chosen.some(({ nok }) => nok));
  },
  takesNotApplicable: (point) => !choiceOptions(point).some(({ id }) => id === 'na'),
  valueMedia: null,

  valueText: (point, { value }, { t, languages }) =>
    choiceOptions(point)
      .filter(({ id }) => [value].flat().includes(id))
      .map(({ label }) => localize(label, languages))
      .join(t('answer.separator')),
  requirementText: () => '',
  settingTexts: {
    options: (options, { t, languages }) =>
      choiceOptions({ options })
        .map(({ label, nok }) => `${localize(label, languages)}${nok ? ` (${t('verdict.nok')})` : ''}`)
        .join(t('answer.separator')),
    multiple: yesNoText,
  },

  canFail: (point) => choiceOptions(point).some(({ nok }) => nok),
  *publishingProblems(point) {
    const options = choiceOptions(point);
    if (options.length === 0) yield 'noOptions';
    else if (options.every(({ nok }) => nok)) yield 'alwaysFails';
    if (options.some(({ label }) => hasNoText(label))) yield 'emptyOption';
    if (new Set(options.map(({ id }) => id)).size < options.length) yield 'duplicateOption';
  },

  readBy: ['option', 'verdict'],
  options: choiceOptions,

  texts: {
    options: {
      get: ({ options = [] }) =>
        options.map((option) => (typeof option === 'string' ? undefined : option.label)),
      set: ({ options }, label, index) => ({
        options: options?.map((option, at) =>
          at === index && typeof option !== 'string' ? { ...option, label } : option,
        ),
      }),
    },
  },
  columns: {
    options: { kind: 'options' },
    failingOptions: { kind: 'failingOptions' },
    multiple: flagColumn('multiple'),
  },
  columnAtFault: { noOptions: 'options', emptyOption: 'options' },
});
