import {
  fieldLabel,
  labelledChoices,
  type AnyFields,
  type MasterField,
  type RecordKind,
} from '@loadgate/shared';
import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useRef, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../stores';
import {
  FormChips,
  FormDate,
  FormLocalizedText,
  FormNumber,
  FormSelect,
  FormSwitch,
  FormText,
} from '../../common';
import { KINDS } from '../record-kinds';
import { recordOptions } from '../record-queries';
import { RecordPicker } from '../RecordPicker';
import { CapacitiesInput } from './CapacitiesInput';
import { EmailsInput } from './EmailsInput';

interface RecordInputProps<Field = MasterField> {
  kind: RecordKind;
  recordId: string | undefined;
  control: Control<AnyFields>;
  descriptor: Field;
}

const CODE = { autoCapitalize: 'characters', autoCorrect: false } as const;
const TEXT_FORMATS = {
  plate: CODE,
  code: CODE,
  digits: { keyboardType: 'number-pad' },
  phone: { keyboardType: 'phone-pad', direction: 'ltr' },
  person: { autoCapitalize: 'words' },
} as const;
const testIdOf = (name: string) => `field-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;

/** The control for one field, chosen by its type. */
export function RecordInput(props: RecordInputProps): ReactElement | null {
  const { kind, recordId, control, descriptor } = props;
  const { key: name } = descriptor;
  const { t } = useTranslation();
  const branches = useSession((session) => session.branches);
  const hint = descriptor.hint && t(`records.hint.${descriptor.hint}`);
  const field = { control, name, label: fieldLabel(descriptor, t), hint, testID: testIdOf(name) };
  const optional = descriptor.default === null || descriptor.default === '';
  const autoFocus = !recordId && name === KINDS[kind].heading;

  switch (descriptor.type) {
    case 'text':
      return (
        <FormText
          {...field}
          {...(descriptor.format && TEXT_FORMATS[descriptor.format])}
          optional={optional}
          autoFocus={autoFocus}
        />
      );
    case 'localizedText':
      return <FormLocalizedText {...field} autoFocus={autoFocus} />;
    case 'number': {
      const keypad = descriptor.min < 0 ? 'signed' : descriptor.whole && 'whole';
      return (
        <FormNumber
          {...field}
          optional={optional}
          keypad={keypad}
          noThousands={!descriptor.whole && descriptor.max < 1000}
        />
      );
    }
    case 'capacities':
      return <CapacitiesInput {...field} optional />;
    case 'emails':
      return <EmailsInput {...field} optional />;
    case 'yesNo':
      return <FormSwitch {...field} />;
    case 'date':
      return <FormDate {...field} optional={optional} />;
    case 'choice': {
      const options = labelledChoices(descriptor.choices, t);
      return optional ? (
        <FormSelect {...field} optional options={options} />
      ) : (
        <FormChips {...field} options={options} />
      );
    }
    case 'choices':
      return <FormChips {...field} multiple options={labelledChoices(descriptor.choices, t)} />;
    case 'branch':
      return (
        <FormSelect
          {...field}
          options={branches.map((branch) => ({ value: branch.id, label: branch.name }))}
        />
      );
    case 'link':
      return <LinkInput {...props} descriptor={descriptor} />;
    case 'documents':
    case 'ownValues':
      // They have a section of their own.
      return null;
  }
}

function LinkInput({ recordId, control, descriptor }: RecordInputProps<MasterField & { type: 'link' }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key: name, to: kind, towedOnly } = descriptor;
  const { field, fieldState } = useController({ control, name });
  const optional = descriptor.default === null;
  const queries = useQueryClient();
  const awaitedId = useRef<string>(undefined);
  const { onChange } = field;

  // Back from the other record's form, which leaves what it saved in the cache.
  useFocusEffect(
    useCallback(() => {
      const added = queries.getQueryData(recordOptions(kind, awaitedId.current).queryKey);
      awaitedId.current = undefined;
      if (added) onChange(added.id);
    }, [kind, onChange, queries]),
  );

  function add(typed: string) {
    awaitedId.current = randomUUID();
    navigation.dispatch(
      StackActions.push('RecordForm', { kind, newId: awaitedId.current, name: typed || undefined }),
    );
  }

  return (
    <RecordPicker
      kind={kind}
      testID={testIdOf(name)}
      label={fieldLabel(descriptor, t)}
      optional={optional}
      only={towedOnly ? { towed: true } : undefined}
      exceptId={recordId}
      value={typeof field.value === 'string' ? field.value : null}
      error={fieldState.error?.message}
      onChange={(id) => field.onChange(id)}
      onClear={optional ? () => field.onChange(null) : undefined}
      create={{
        label: t(`records.kind.${kind}.add`),
        onPress: add,
      }}
    />
  );
}
