import type { MoneyTotal } from './api/generated';

/** Adds amounts in whole cents, with one result per currency. */
export function sumByCurrency(amounts: MoneyTotal[]): MoneyTotal[] {
  const centsByCurrency = new Map<string, number>();
  for (const { currency, value } of amounts) {
    centsByCurrency.set(
      currency,
      (centsByCurrency.get(currency) ?? 0) + Math.round(Number(value) * 100),
    );
  }
  return Array.from(centsByCurrency, ([currency, cents]) => ({
    currency,
    value: (cents / 100).toFixed(2),
  }));
}
