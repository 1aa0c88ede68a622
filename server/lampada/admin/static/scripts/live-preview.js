const DEBOUNCE_MS = 250;

/** Posts `form` to `url` now and after each change, and passes the response text to `render`. */
export function attachLivePreview(form, url, render) {
  let timeoutId;
  let latestRequestId = 0;

  async function fetchPreview() {
    const body = new URLSearchParams(new FormData(form));
    // A redirect means that the login has expired.
    const response = await fetch(url, { method: 'POST', body, redirect: 'error' });
    if (!response.ok) throw new Error(`POST ${url} returned ${response.status}`);
    return response.text();
  }

  async function refreshPreview() {
    const requestId = ++latestRequestId;
    const text = await fetchPreview().catch(() => 'The preview is not available right now.');
    if (requestId === latestRequestId) render(text);
  }

  form.addEventListener('input', () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(refreshPreview, DEBOUNCE_MS);
  });
  refreshPreview();
}
