import { type Action, Button, Row } from '../../common';

/** Ends a list inside a form. */
export function AddButton(action: Action) {
  return (
    <Row>
      <Button {...action} variant="text" size="min" icon="plus" />
    </Row>
  );
}
