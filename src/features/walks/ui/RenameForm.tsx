import { useState } from 'react';
import { Button } from '../../../design/Button';
import { TextField } from '../../../design/TextField';
import { useAction } from '../../../design/useAction';
import { useFeatures } from '../../../useFeatures';
import type { Walk } from '../walk';
import { MAX_TITLE_LENGTH, walkTitle } from '../walkTitle';

export function RenameForm({ walk, close }: { walk: Walk; close: () => void }) {
  const { walks } = useFeatures();
  const [title, setTitle] = useState(walk.title ?? '');
  const tooLong = [...title].length > MAX_TITLE_LENGTH;
  const save = useAction(async () => {
    if (tooLong) return;
    await walks.rename(walk.id, title.trim() || null);
    close();
  });
  return (
    <>
      <TextField
        label="Title"
        value={title}
        onChangeText={setTitle}
        placeholder={walkTitle({ ...walk, title: null })}
        error={tooLong ? `A title holds up to ${MAX_TITLE_LENGTH} characters.` : null}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => save.run()}
      />
      <Button label="Save" onPress={save.run} busy={save.busy} disabled={tooLong} />
      <Button label="Cancel" look="plain" small onPress={close} />
    </>
  );
}
