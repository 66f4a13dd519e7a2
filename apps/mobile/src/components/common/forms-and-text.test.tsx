import { ApiError, branchFieldsSchema, NetworkError } from '@loadgate/shared';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions, Platform } from 'react-native';
import { navigationRef } from '../../navigation/navigation-ref';
import { renderInApp, renderScreens } from '../../testing/render-screen';
import {
  Button,
  Columns,
  DateField,
  FormError,
  FormText,
  Screen,
  SelectField,
  Text,
  useUnsavedGuard,
  useZodForm,
} from '.';

function BranchForm({ save }) {
  const { control, submit, formState } = useZodForm(branchFieldsSchema, { defaultValues: { name: '' } });
  useUnsavedGuard(formState.isDirty);
  return (
    <Screen title="Branch" footer={<Button label="Save" onPress={submit(save)} />}>
      <FormText control={control} name="name" label="Name" />
      <FormError control={control} />
    </Screen>
  );
}

test("a form shows its own and the server's errors beside the field, and keeps what was typed", async () => {
  const rejection = new ApiError(409, { code: 'taken', message: 'Refusé', fields: { name: 'Déjà pris' } });
  const save = jest.fn().mockRejectedValueOnce(rejection).mockRejectedValueOnce(new NetworkError());
  renderInApp(<BranchForm save={save} />, 'fr');
  const pressSave = () => act(async () => fireEvent.press(screen.getByText('Save')));

  await pressSave();
  expect(screen.getByTestId('field-name-error')).toHaveTextContent(/obligatoire/i);
  expect(save).not.toHaveBeenCalled();

  await act(async () => fireEvent.changeText(screen.getByTestId('field-name'), ' Nord '));
  expect(screen.queryByTestId('form-error')).toBeNull();
  await pressSave();
  expect(screen.getByTestId('field-name-error')).toHaveTextContent('Déjà pris');
  await pressSave();
  expect(screen.getByTestId('form-error')).toHaveTextContent(/injoignable/);
  await pressSave();
  expect(screen.queryByTestId('form-error')).toBeNull();
  expect(save).toHaveBeenLastCalledWith({ name: 'Nord', timezone: 'UTC' });
});

test('leaving unsaved changes asks first', async () => {
  renderScreens({ Start: () => <Text>Start</Text>, Branches: () => <BranchForm save={jest.fn()} /> });
  act(() => navigationRef.navigate('Branches'));
  await act(async () => fireEvent.changeText(screen.getByTestId('field-name'), 'North'));
  const leave = async (answer: string) => {
    fireEvent.press(screen.getByTestId('header-back'));
    await act(async () => fireEvent.press(screen.getByTestId(answer)));
    return navigationRef.getCurrentRoute().name;
  };
  expect(await leave('confirm-cancel')).toBe('Branches');
  expect(await leave('confirm-accept')).toBe('Start');
});

test('a select of 20,000 options draws a screenful, and finds one whatever its case, accents and dashes', async () => {
  const options = Array.from({ length: 20_000 }, (_, index) => ({
    value: `v${index}`,
    label: `ÉT-${index}-CD`,
  }));
  function Picker() {
    const [value, setValue] = useState(null);
    return (
      <SelectField label="Vehicle" options={options} value={value} onChange={setValue} testID="vehicle" />
    );
  }
  renderInApp(<Picker />);
  await act(async () => fireEvent.press(screen.getByTestId('vehicle')));
  expect(screen.getAllByRole('radio').length).toBeLessThan(30);
  await act(async () => fireEvent.changeText(screen.getByTestId('option-search'), 'et 19999'));
  fireEvent.press(screen.getByRole('radio'));
  expect(screen.getByTestId('vehicle')).toHaveTextContent(/ÉT-19999-CD/);
});

test('at 200%, text doubles and columns widen with it, while the bars grow by half', () => {
  expect(Dimensions.get('window').fontScale).toBe(2);
  renderInApp(
    <Screen title="Title" footer={<Button label="Next" onPress={jest.fn()} />}>
      <Columns min={150}>
        <Text numberOfLines={2}>Words</Text>
      </Columns>
    </Screen>,
  );
  expect(screen.getByText('Words').props).toMatchObject({ maxFontSizeMultiplier: 2, numberOfLines: 4 });
  expect(JSON.stringify(screen.toJSON())).toContain('"flexBasis":300');
  for (const text of ['Title', 'Next']) expect(screen.getByText(text).props.maxFontSizeMultiplier).toBe(1.5);
});

test('in Arabic, a date after a Latin name keeps its day, and a Latin line is left alone', () => {
  renderInApp(
    <>
      <Text testID="mixed">AB-1 · 6 يناير</Text>
      <Text testID="latin">AB-1 · North</Text>
    </>,
    'ar',
  );
  expect(screen.getByTestId('mixed').props.children).toBe('\u200fAB-1 ·\u200f 6 يناير');
  expect(screen.getByTestId('latin').props.children).toBe('AB-1 · North');
});

test("a date goes through the system's picker as the same calendar day", () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const onChange = jest.fn();
  renderInApp(<DateField label="Expiry" value="2027-03-30" onChange={onChange} testID="expiry" />);
  fireEvent.press(screen.getByTestId('expiry'));

  const picker =
    Platform.OS === 'android' ? open.mock.calls[0][0] : screen.UNSAFE_getByProps({ display: 'inline' }).props;
  expect(picker.value.getDate()).toBe(30);
  act(() => picker.onValueChange({}, new Date(2027, 2, 31, 23, 59)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByTestId('date-done'));
  expect(onChange).toHaveBeenCalledWith('2027-03-31');
});
