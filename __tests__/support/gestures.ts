import {act, fireEvent, screen} from '@testing-library/react-native';

/** Presses the last control with this label, which is a dialog's if one is open. */
export async function tapLabel(label: string | RegExp) {
  const controls = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.press(controls[controls.length - 1]));
}

export async function typeInto(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
