import { useMutation } from '@tanstack/react-query';
import { messageOf } from '../text/messageOf';
import { toast } from './overlays';

/** Something the user asked for. A failure is always shown. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: (error) => toast(messageOf(error), 'danger'),
  });
  return { run: (input: Input) => mutate(input), busy: isPending };
}
