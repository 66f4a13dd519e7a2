import {
  DOCUMENT_HOLDERS,
  documentSeveritySchema,
  HAZARD_CLASSES,
  VEHICLE_TYPES,
  type AnyFields,
  type RecordField,
  type RecordKind,
} from '@loadgate/shared';
import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useRef } from 'react';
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
import { useRecordWording } from '../useRecordWording';
import { EmailsInput } from './EmailsInput';

interface RecordInputProps<Name = RecordField> {
  kind: RecordKind;
  recordId: string | undefined;
  control: Control<AnyFields>;
  name: Name;
}

const CODE = { autoCapitalize: 'characters', autoCorrect: false } as const;
const testIdOf = (name: string) => `field-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;

/** The control for one field, the same in every kind's form. */
export function RecordInput(props: RecordInputProps) {
  const { kind, recordId, control, name } = props;
  const { t } = useTranslation();
  const wording = useRecordWording();
  const branches = useSession((session) => session.branches);
  const field = { control, name, label: t(`records.field.${name}`), testID: testIdOf(name) };
  const typed = { ...field, autoFocus: !recordId && name === KINDS[kind].heading };
  const optionsOf = <Value extends string>(values: readonly Value[], label: (value: Value) => string) =>
    values.map((value) => ({ value, label: label(value) }));

  switch (name) {
    case 'name':
      return kind === 'documentTypes' ? (
        <FormLocalizedText {...field} autoFocus={typed.autoFocus} />
      ) : (
        <FormText {...typed} />
      );
    case 'plate':
    case 'licenceNo':
      return <FormText {...typed} {...CODE} />;
    case 'fleetNumber':
      return <FormText {...typed} {...CODE} optional />;
    case 'unNumber':
      return <FormText {...typed} optional keyboardType="number-pad" />;
    case 'phone':
      return (
        <FormText
          {...typed}
          optional
          direction="ltr"
          keyboardType="phone-pad"
          hint={t('records.hint.phone')}
        />
      );
    case 'alertEmails':
      return <EmailsInput {...field} name={name} optional hint={t('records.hint.alertEmails')} />;
    case 'ownFleet':
      return <FormSwitch {...field} hint={t('records.hint.ownFleet')} />;
    case 'licenceExpiry':
      return <FormDate {...field} />;
    case 'type':
      return <FormChips {...field} options={optionsOf(VEHICLE_TYPES, wording.holder)} />;
    case 'appliesTo':
      return <FormChips {...field} multiple options={optionsOf(DOCUMENT_HOLDERS, wording.holder)} />;
    case 'whenExpired':
    case 'whenMissing':
      return (
        <FormChips
          {...field}
          hint={name === 'whenMissing' ? t('records.hint.whenMissing') : undefined}
          options={optionsOf(documentSeveritySchema.options, (severity) => t(`records.value.${severity}`))}
        />
      );
    case 'hazardClass':
      return <FormSelect {...field} optional options={optionsOf(HAZARD_CLASSES, wording.hazard)} />;
    case 'branchId':
      return (
        <FormSelect
          {...field}
          options={branches.map((branch) => ({ value: branch.id, label: branch.name }))}
        />
      );
    case 'carrierId':
    case 'usualTrailerId':
    case 'usualDriverId':
      return <LinkInput {...props} name={name} />;
    case 'warningDays':
      return <FormNumber {...typed} keypad="whole" hint={t('records.hint.warningDays')} />;
    case 'capacityLitres':
    case 'permittedMassKg':
      return <FormNumber {...typed} optional />;
    case 'axles':
    case 'compartments':
      return <FormNumber {...typed} optional keypad="whole" />;
    case 'lat':
    case 'lng':
      return <FormNumber {...typed} optional keypad="signed" noThousands />;
    default:
      return <FormText {...typed} autoCapitalize="words" />;
  }
}

const LINKED = { carrierId: 'carriers', usualTrailerId: 'vehicles', usualDriverId: 'drivers' } as const;

function LinkInput({ recordId, control, name }: RecordInputProps<keyof typeof LINKED>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name });
  const kind = LINKED[name];
  const optional = name !== 'carrierId';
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
      label={t(`records.field.${name}`)}
      optional={optional}
      only={name === 'usualTrailerId' ? { towed: true } : undefined}
      exceptId={recordId}
      value={field.value}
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
