import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { changeLanguage } from 'i18next';
import { useEffect } from 'react';
import { getLanguage } from '../i18n';
import {
  getRegionalOptions,
  getUser,
  type RegionalOptions,
  updateUser,
  type UserResponse,
  type UserUpdate,
} from './api/generated';
import { queryClient } from './queryClient';

export const USER_QUERY_KEY = ['user'];

export function useUserQuery(): UseQueryResult<UserResponse> {
  return useQuery({ queryKey: USER_QUERY_KEY, queryFn: () => getUser() });
}

export function useUpdateUserMutation(): UseMutationResult<UserResponse, Error, UserUpdate> {
  return useMutation({
    scope: { id: 'user' },
    mutationFn: (changes) => updateUser(changes),
    onSuccess: (user) => queryClient.setQueryData(USER_QUERY_KEY, user),
  });
}

export function useRegionalOptionsQuery(): UseQueryResult<RegionalOptions> {
  const locale = getLanguage();
  return useQuery({
    queryKey: ['regionalOptions', locale],
    queryFn: () => getRegionalOptions({ locale }),
    placeholderData: keepPreviousData,
  });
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
