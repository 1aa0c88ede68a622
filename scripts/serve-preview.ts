// Exports and serves the preview for the end-to-end tests and the screenshots.
import { API_URL, PREVIEW_URL } from '../e2e/support/environment';
import { exportPreview } from './preview/exportPreview';
import { serveDirectory } from './preview/serveDirectory';

const OUTPUT_DIRECTORY = 'dev/preview/dist';

exportPreview({ apiUrl: API_URL, outputDirectory: OUTPUT_DIRECTORY });
serveDirectory(OUTPUT_DIRECTORY, PREVIEW_URL);
