const CONNECTION_MESSAGE =
  'could not be uploaded. Check the connection and that you are still logged in, then choose it again.';

/**
 * Sends `file` as the request body. Resolves to `{ uploadedFile }`, or to `{ errorMessage }` for
 * the editor. XMLHttpRequest is used because fetch reports no upload progress.
 */
export function sendFile(file, { url, csrfToken, onProgress }) {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open('POST', `${url}?${new URLSearchParams({ name: file.name })}`);
    request.setRequestHeader('X-CSRFToken', csrfToken);
    request.responseType = 'json';
    request.upload.addEventListener('progress', (event) => onProgress(event.loaded));
    request.addEventListener('loadend', () => {
      if (request.status === 201) resolve({ uploadedFile: request.response });
      else
        resolve({
          errorMessage: request.response?.message ?? `“${file.name}” ${CONNECTION_MESSAGE}`,
        });
    });
    request.send(file);
  });
}
