import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { changeLanguage } from 'i18next';
import { useEffect } from 'react';
import { getUser, type UserResponse } from './api/generated';

export const USER_QUERY_KEY = ['user'];

export function useUserQuery(): UseQueryResult<UserResponse> {
  return useQuery({ queryKey: USER_QUERY_KEY, queryFn: () => getUser() });
}

/** Keeps the interface in the language of the user's profile. */
export function useProfileLanguage(): void {
  const locale = useUserQuery().data?.locale;
  useEffect(() => {
    if (locale) {
      void changeLanguage(locale);
    }
  }, [locale]);
}
