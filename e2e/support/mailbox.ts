import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { SERVER_OUTPUT_DIRECTORY } from './environment';

/** The decoded mails that the SMTP stand-in received and that contain `text`. */
export function findMails(text: string): string[] {
  const directory = path.join(SERVER_OUTPUT_DIRECTORY, 'mail');
  return readdirSync(directory)
    .filter((name) => name.endsWith('.txt'))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'))
    .filter((mail) => mail.includes(text));
}
