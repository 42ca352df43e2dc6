import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { getServices } from '../runtime/services';
import { type OAuthFlowRequest, startOauthFlow } from './api/generated';

/** The parameters of the deep link `oauth/<purpose>`. */
export interface OAuthLinkParams {
  state?: string;
  code?: string;
  error?: string;
}

/** Opens the provider's consent page in the system browser, which returns by deep link. */
export function useStartOAuthMutation(): UseMutationResult<
  void,
  Error,
  Omit<OAuthFlowRequest, 'returnUrl'>
> {
  return useMutation({
    async mutationFn(request) {
      const returnUrl = `${getServices().appLinkPrefix}oauth/${request.purpose}`;
      const { authorizationUrl } = await startOauthFlow({ ...request, returnUrl });
      await Linking.openURL(authorizationUrl);
    },
  });
}
