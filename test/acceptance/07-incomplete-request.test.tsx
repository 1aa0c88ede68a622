import { screen } from 'expo-router/testing-library';

import { addNamesToSlip, consentAndSubmit } from '@test/builders/requestsForm';
import { press, renderApp } from '@test/renderApp';

test('acceptance 7: without names, Submit is disabled and a hint asks for a name', async () => {
  const services = await renderApp();
  await press('Requests');

  await press('Submit');

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  expect(screen.getByText('Add at least one name')).toBeOnTheScreen();
  expect(services.apiClient.submitRequest).not.toHaveBeenCalled();
});

test('acceptance 7: consent alone does not enable Submit', async () => {
  await renderApp({ url: '/requests/new' });

  await consentAndSubmit();

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('acceptance 7: without consent, Submit is disabled and a hint names the box', async () => {
  await renderApp({ url: '/requests/new' });

  await addNamesToSlip('Anna');

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  expect(screen.getByText('Tick the box above to submit')).toBeOnTheScreen();
});
