import { ask, toast } from '../../../design/overlays';
import { useAction } from '../../../design/useAction';
import { counted } from '../../../text/format';
import { useFeatures } from '../../../useFeatures';

export function useUndo() {
  const { fileImport } = useFeatures();
  return useAction(async ({ importIds, walks }: { importIds: string[]; walks: number }) => {
    const fogReturns = 'The fog returns wherever nothing else has cleared it.';
    const confirmed = await ask(
      walks > 0
        ? {
            title: 'Undo this import?',
            message: `This deletes its ${counted(walks, 'walk')}, with any changes that you have made since. ${fogReturns}`,
            choices: [{ value: true, label: `Delete ${counted(walks, 'walk')}`, look: 'danger' }],
          }
        : {
            title: 'Remove this layer?',
            message: fogReturns,
            choices: [{ value: true, label: 'Remove layer', look: 'danger' }],
          },
    );
    if (confirmed && (await fileImport.undo(importIds)))
      toast(walks > 0 ? 'Import undone' : 'Layer removed');
  });
}
