import { remembered, type World } from './world';

export function clipboardStandIn({ memory }: World) {
  const contents = remembered(memory, 'clipboard', '');
  return { contents, copy: async (text: string) => contents.set(text) };
}
