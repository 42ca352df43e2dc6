import type { Tone } from '@courlis/ui';
import type { LetterStatus, PostalAddress } from '../../data/api/generated';
import { formatMoney } from '../../i18n/formats';

export const STATUS_TONES: Record<LetterStatus, Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  posted: 'warning',
  delivered: 'primary',
  returned: 'error',
  failed: 'error',
};

export function formatPostalAddress(address: PostalAddress): string {
  const { company, name, building, street, locality, postcode, city } = address;
  return [company, name, building, street, locality, `${postcode} ${city.toUpperCase()}`]
    .filter(Boolean)
    .join('\n');
}

export function formatCost(costCents: number): string {
  return formatMoney((costCents / 100).toFixed(2), 'EUR');
}
