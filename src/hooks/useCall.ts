import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {CallInputs, CallName, CallOutputs} from '../../domain/calls';
import {useRuntime} from '../context/RuntimeContext';

/** A callable function with its pending and error state. */
export const useCall = <Name extends CallName>(
  name: Name,
  options?: UseMutationOptions<CallOutputs[Name], Error, CallInputs[Name]>,
): UseMutationResult<CallOutputs[Name], Error, CallInputs[Name]> => {
  const {api} = useRuntime();
  return useMutation({...options, mutationFn: input => api.call(name, input)});
};
