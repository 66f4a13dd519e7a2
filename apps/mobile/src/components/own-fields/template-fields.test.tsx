import { SAMPLE_TRUCK } from '@loadgate/shared';
import { act } from '@testing-library/react-native';
import { press, type } from '../../testing/actions';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { FieldRuleFields } from '../templates/conditions/FieldRuleFields';
import { fieldRule } from '../templates/conditions/rule-starts';
import { SampleTruckSheet } from '../templates/review/SampleTruckSheet';

async function withField(body) {
  const { api, tablet } = await startTestDevice({ role: 'manager' });
  const field = await api.ownFields.create({ body: { kind: 'vehicles', ...body } });
  await tablet.device.master.refresh();
  return { field, tablet, onChange: jest.fn() };
}

test("a condition offers its field's choices", async () => {
  const { field, tablet, onChange } = await withField({
    label: 'Approval',
    type: 'choice',
    choices: ['fl', 'at'],
  });
  const rule = fieldRule(field, false);
  renderScreens({ Rule: () => <FieldRuleFields rule={rule} onChange={onChange} perUnit={false} /> });
  await press('rule-choices-at');
  expect(onChange).toHaveBeenCalledWith({ ...rule, test: { type: 'choice', values: ['at'] } });
  await act(tablet.settle);
});

test('the sample truck takes a value for each field that the template reads', async () => {
  const { field, tablet, onChange } = await withField({ label: 'Tare', type: 'number' });
  renderScreens({
    Sheet: () => (
      <SampleTruckSheet truck={SAMPLE_TRUCK} ownFields={[field]} onChange={onChange} onClose={jest.fn()} />
    ),
  });
  await type('field-fields.vehicle.tare', '7500');
  await press('sample-done');
  expect(onChange.mock.calls[0][0].fields.vehicle).toEqual({ tare: 7500 });
  await act(tablet.settle);
});
