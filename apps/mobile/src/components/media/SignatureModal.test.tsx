import { act, fireEvent, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { drawOn } from '../../testing/drawing';
import { renderInApp } from '../../testing/render-screen';
import { SignatureModal } from './SignatureModal';

const draw = (...points: [number, number][]) =>
  drawOn('signature-pad', { width: 300, height: 200 }, ...points);

test('dots and a trembling finger are not a signature; a stroke is, and comes out as a PNG', async () => {
  const onSave = jest.fn();
  renderInApp(<SignatureModal title="Driver" onSave={onSave} onClose={jest.fn()} />);
  const done = () => screen.getByTestId('signature-save');
  expect(done()).toBeDisabled();

  await draw([20, 20]);
  await draw([280, 180]);
  await draw(...Array.from({ length: 40 }, (_, step): [number, number] => [100 + (step % 2) * 3, 100]));
  expect(done()).toBeDisabled();
  expect(screen.getByText(/a dot is not a signature/)).toBeOnTheScreen();

  await draw([40, 150], [90, 50], [200, 140]);
  // The native view draws the PNG; Android gives its base64 in lines.
  jest
    .spyOn(screen.UNSAFE_getByType(Svg).instance, 'toDataURL')
    .mockImplementation((reply) => (reply as (png: string) => void)('iVBO\nRw==\n'));
  await act(async () => void fireEvent.press(done()));
  expect([...onSave.mock.lastCall[0].bytes]).toEqual([0x89, 0x50, 0x4e, 0x47]);

  fireEvent.press(screen.getByTestId('signature-clear'));
  expect(done()).toBeDisabled();
});
