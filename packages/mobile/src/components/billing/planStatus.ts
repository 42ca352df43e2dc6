import { millisecondsInDay } from 'date-fns/constants';
import { t } from 'i18next';
import type { Entitlement, StoreName } from '../../data/api/generated';
import { formatDate } from '../../i18n/formats';

export const SUBSCRIPTION_PAGE_URLS: Record<StoreName, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

/** "Free trial · 9 days left" or "Pro · Renews 9 Feb". */
export function describePlanStatus({ plan, endsAt, subscription }: Entitlement): string {
  if (!endsAt) {
    return t('billing:status.expired');
  }
  if (plan === 'trial') {
    const dayCount = Math.ceil((Date.parse(endsAt) - Date.now()) / millisecondsInDay);
    return dayCount > 0
      ? t('billing:status.trial', { count: dayCount })
      : t('billing:status.expired');
  }
  const values = { plan: t(`billing:plans.${plan}`), date: formatDate(endsAt) };
  return t(subscription?.willRenew ? 'billing:status.renews' : 'billing:status.ends', values);
}
