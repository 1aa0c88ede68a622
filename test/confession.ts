import { fireEvent, screen } from 'expo-router/testing-library';

import { buildNote } from './builders/confessionNote';
import { createFakeServices } from './fakes/services';
import { advanceTime, press } from './renderApp';

export async function createServicesWithNotes(notes = [buildNote()]) {
  const services = await createFakeServices();
  for (const note of notes) {
    await services.confessionStore.saveNote(note);
  }
  await services.confessionStore.close();
  return services;
}

export async function typeNote(text) {
  fireEvent.changeText(await screen.findByLabelText('Your note'), text);
  await advanceTime();
}

export async function writeNote(text) {
  await press('Write a note');
  await typeNote(text);
  await press('Save');
}
