import {type UseMutationResult, useMutation} from '@tanstack/react-query';

import {useAppDependencies} from './useAppDependencies';

/** Works offline. Unsent actions wait for the account's next sign-in. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const {sessionManager} = useAppDependencies();
  return useMutation({mutationFn: () => sessionManager.endSession()});
}
