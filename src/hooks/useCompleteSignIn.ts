import {type UseMutationResult, useMutation} from '@tanstack/react-query';

import {type Me, type TokenPair, getMe} from '@/api/generated';

import {useAppDependencies} from './useAppDependencies';

/**
 * Starts a session with the tokens from the sign-in page. The profile is read
 * first, so a failure leaves the user a guest and the same tokens can be retried.
 */
export function useCompleteSignIn(): UseMutationResult<Me, Error, TokenPair> {
  const {guestClient, sessionManager} = useAppDependencies();
  return useMutation({
    mutationFn: async tokens => {
      const {data: me} = await getMe({
        client: guestClient,
        auth: tokens.accessToken,
        throwOnError: true,
      });
      await sessionManager.startSession(tokens, me);
      return me;
    },
    // The variables are the tokens, which must not outlive the screen in the cache.
    gcTime: 0,
  });
}
