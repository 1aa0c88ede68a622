import type { Donate } from '@/lib/feed/types';

export interface BankDetail {
  label: string;
  displayText: string;
  clipboardText: string;
}

const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;

function buildDetail(label: string, value: string): BankDetail {
  return { label, displayText: value.trim(), clipboardText: value.trim() };
}

/** An IBAN is read in groups of four, but copied without spaces, which some bank forms refuse. */
function buildAccountDetail(account: string): BankDetail {
  const iban = account.replace(/\s/g, '').toUpperCase();
  return IBAN_PATTERN.test(iban)
    ? { label: 'IBAN', displayText: iban.replace(/.{4}(?!$)/g, '$& '), clipboardText: iban }
    : buildDetail('Account number', account);
}

/** The bank details that the monastery has filled in. */
export function listBankDetails(donate: Donate): BankDetail[] {
  return [
    buildDetail('Recipient', donate.recipient),
    buildAccountDetail(donate.iban),
    buildDetail('Bank', donate.bankName),
    buildDetail('BIC', donate.bic),
    buildDetail('Reference', donate.reference),
  ].filter(({ displayText }) => displayText !== '');
}

/** "example.org" for "https://www.example.org/give"; undefined when `url` is not an https URL. */
export function getHostName(url: string): string | undefined {
  return /^https:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#:]+)/i.exec(url)?.[1];
}
