import type { Contacts } from '@/lib/feed/types';

function listUniqueValues(values: string[]): string[] {
  return [...new Set(values.map((value) => value.trim()))].filter((value) => value !== '');
}

/** Trims every field, and drops blank entries and repeated addresses, phones and e-mails. */
export function removeBlankContacts(contacts: Contacts): Contacts {
  return {
    addresses: listUniqueValues(contacts.addresses),
    phones: listUniqueValues(contacts.phones),
    emails: listUniqueValues(contacts.emails),
    links: contacts.links
      .map(({ label, url }) => ({ label: label.trim() || url.trim(), url: url.trim() }))
      .filter(({ url }) => url !== ''),
    schedule: contacts.schedule.trim(),
  };
}
