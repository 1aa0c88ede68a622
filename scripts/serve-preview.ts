// Exports and serves the preview for the end-to-end tests and the screenshots.
import { PREVIEW_URL } from '../e2e/support/environment';
import { exportPreview } from './preview/exportPreview';
import { serveDirectory } from './preview/serveDirectory';

void exportPreview().then((directory) => serveDirectory(directory, PREVIEW_URL));
