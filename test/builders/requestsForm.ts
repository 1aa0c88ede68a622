import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, press } from '../renderApp';

export const NAME_FIELD = 'Add a baptismal name';

/** Replaces the text of the input with this label. */
export async function typeText(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  fireEvent.changeText(inputs.at(-1), text);
  await advanceTime();
}

export async function addNamesToSlip(text) {
  await typeText(NAME_FIELD, text);
  await press('Add name');
}

export async function consentAndSubmit() {
  await press(/I agree/, 'checkbox');
  await press('Submit');
  await advanceTime();
}
