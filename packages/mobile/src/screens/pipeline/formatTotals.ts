import type { MoneyTotal } from '../../data/api/generated';
import { formatMoney } from '../../i18n/formats';

/** "€8,400 · $1,200". Currencies stand side by side and are never converted. */
export function formatTotals(totals: MoneyTotal[]): string {
  return totals
    .filter(({ value }) => Number(value) > 0)
    .map(({ value, currency }) => formatMoney(value, currency))
    .join(' · ');
}
