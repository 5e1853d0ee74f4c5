import { useMutation } from '@tanstack/react-query';
import { useOneAtATime } from './useOneAtATime';

/** A form's call to the server: `run` ignores a second tap, and a failure ends up in `error`. */
export function useServerCall(mutationFn) {
  // The mutation cache would otherwise keep codes and passwords after the form has closed.
  const { mutateAsync, isPending, error, reset } = useMutation({ mutationFn, gcTime: 0 });
  const run = useOneAtATime((input) => mutateAsync(input).catch(() => {}));
  return { run, isPending, error, clearError: () => error && reset() };
}
