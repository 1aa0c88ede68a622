/**
 * Requests the form's page again, because a submission that fails replaces the page and all that
 * was typed in it. Resolves to `{ csrfToken }`, or to `{ errorName }` if a submission would fail.
 */
export async function checkCanSave(form) {
  try {
    const response = await fetch(form.action, { redirect: 'manual' });
    if (response.type === 'opaqueredirect') return { errorName: 'loggedOut' };
    if (response.status === 404) return { errorName: 'deleted' };
    if (!response.ok) return { errorName: 'unreachable' };
    // The token changes when the browser's cookies were cleared since the form was opened.
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    return { csrfToken: page.querySelector('[name="csrftoken"]').value };
  } catch {
    return { errorName: 'unreachable' };
  }
}
