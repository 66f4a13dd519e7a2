import type en from '../i18n/en.json';

type Texts = typeof en;
type ValueText =
  | `vehicleType.${keyof Texts['vehicleType']}`
  | `hazardClass.${keyof Texts['hazardClass']}`
  | `holder.${keyof Texts['holder']}`
  | `records.value.${keyof Texts['records']['value']}`
  | `records.field.${keyof Texts['records']['field']}`;

/** The cards of a form, in their order. */
export const FIELD_GROUPS = ['details', 'build', 'usual', 'position', 'atGate'] as const;

export interface FieldChoice {
  value: string;
  label: ValueText;
}

type FieldType =
  /** `format` chooses the keyboard and the direction of writing. */
  | { type: 'text'; maxLength?: number; format?: 'plate' | 'code' | 'digits' | 'phone' | 'person' }
  | {
      type: 'number';
      min: number;
      max: number;
      /** `min` itself is refused. */
      aboveMin?: true;
      whole?: true;
      /** An import converts other units to this one. */
      unit?: 'litre' | 'kilogram' | 'lat' | 'lng';
    }
  /** `shownAs` replaces the label, "Yes" and "No" outside the form. */
  | { type: 'yesNo'; shownAs?: Record<'label' | 'yes' | 'no', ValueText> }
  | { type: 'choice' | 'choices'; choices: readonly FieldChoice[] }
  | { type: 'link'; to: 'carriers' | 'vehicles' | 'drivers'; towedOnly?: true }
  | { type: 'date' | 'branch' | 'emails' | 'capacities' | 'localizedText' | 'documents' | 'ownValues' };

/** All that the product knows about one master-data field. It is plain data, with no function or schema in it. */
export type FieldDescriptor = FieldType & {
  /** The name in the API and the table. Its label is the text `records.field.<key>`. */
  key: keyof Texts['records']['field'];
  /** Without one the field is required. With null it may be unknown. */
  default?: string | number | boolean | null | readonly [];
  hint?: keyof Texts['records']['hint'];
  /** Its card and row in the form and on the record's page. Without it, only actions and imports set the field. */
  form?: readonly [group: (typeof FIELD_GROUPS)[number], row: number];
  /** Its place after the name in a list. */
  listColumn?: number;
  /** On a list's card, the value would mean nothing without its label. */
  labelled?: true;
  searched?: true;
  /** Copied into each inspection. A new field takes `ifSet`, so that older inspections stay as they are. */
  inFacts?: true | 'ifSet';
  /** What else people call its column in a file, the likeliest first, separated by commas. */
  headings?: string;
  /** Neither imported nor exported. */
  notInFiles?: true;
  /** When two records are merged: keep both texts, or keep the default if either record has it. */
  merge?: 'joinLines' | 'defaultWins';
};
