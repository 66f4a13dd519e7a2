import {
  byField,
  byLanguage,
  freeKeyFor,
  ownChoicesRule,
  ownFieldProblems,
  ownFieldSchema,
  ownKeySchema,
  type OwnField,
  type OwnFieldKind,
} from '@loadgate/shared';
import { z } from 'zod';
import { useApi } from '../../stores';
import { RECORDS } from '../master-data/record-queries';
import { useStoredForm } from '../saving/useStoredForm';

const { label, type, unit, inList } = ownFieldSchema.shape;

/** A blank key or value is for the server to make. */
const contentSchema = z.object({
  key: z.literal('').or(ownKeySchema),
  label,
  type,
  unit: unit.unwrap(),
  choices: z.array(z.object({ value: z.string(), label })),
  inList: inList.unwrap(),
});
export type OwnFieldContent = z.infer<typeof contentSchema>;

const BLANK: OwnFieldContent = { key: '', label: {}, type: 'text', unit: '', choices: [], inList: true };

const JOIN = byField<OwnFieldContent>({ label: byLanguage, choices: ownChoicesRule });

const requestOf = ({ choices, key, ...rest }: Partial<OwnFieldContent>) => ({
  ...rest,
  ...(key && { key }),
  ...(choices && { choices: choices.map((choice) => ({ ...choice, value: choice.value || undefined })) }),
});

export function useOwnFieldForm(
  kind: OwnFieldKind,
  opened: OwnField | undefined,
  others: OwnField[],
  onSaved: (stored: OwnField, joined: boolean) => void,
) {
  const { ownFields } = useApi();
  const schema = contentSchema
    .overwrite((content) => ({
      ...content,
      choices: content.type === 'choice' ? content.choices : [],
      unit: content.type === 'number' ? content.unit : '',
    }))
    .superRefine((content, context) => {
      const field = { ...content, kind, key: content.key || freeKeyFor({ ...content, kind }, others) };
      for (const { path, key } of ownFieldProblems(field, others))
        context.addIssue({ code: 'custom', path, params: { key } });
    });
  return useStoredForm<OwnField, OwnFieldContent, OwnFieldContent>({
    schema,
    rule: JOIN,
    opened,
    blank: BLANK,
    contentOf: (stored) => contentSchema.parse(stored),
    api: {
      get: ownFields.get,
      create: ({ body }) =>
        ownFields.create({
          body: { ...requestOf(body), kind, id: body.id, label: body.label, type: body.type },
        }),
      update: ({ params, body }) => ownFields.update({ params, body: requestOf(body) }),
    },
    queryKey: [RECORDS, 'ownFields'],
    onSaved,
  });
}
