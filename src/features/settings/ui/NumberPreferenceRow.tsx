import { useState } from 'react';
import { Button } from '../../../design/Button';
import type { IconName } from '../../../design/iconPaths';
import { showSheet } from '../../../design/overlays';
import { Row } from '../../../design/Row';
import { Text } from '../../../design/Text';
import { TextField } from '../../../design/TextField';
import { useAction } from '../../../design/useAction';
import { formatCount } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { preferenceSchemas } from '../settings';

interface Props {
  name: 'stepGoal' | 'maxHr';
  icon: IconName;
  title: string;
  /** The field's label, which names the unit. */
  label: string;
  advice: string;
}

function NumberForm({ name, label, advice, close }: Props & { close: () => void }) {
  const { settings } = useFeatures();
  const [text, setText] = useState(String(settings.get()[name]));
  const [error, setError] = useState<string | null>(null);
  const save = useAction(async () => {
    const schema = preferenceSchemas[name];
    // A pasted "10,000" or "10.000" is ten thousand.
    const parsed = schema.safeParse(Number(text.replace(/[\s,.](?=\d{3}\b)/g, '')));
    if (!parsed.success) {
      const [least, most] = [schema.minValue, schema.maxValue].map((limit) =>
        formatCount(limit ?? 0),
      );
      return setError(`Enter a whole number from ${least} to ${most}.`);
    }
    await settings.prefer(name, parsed.data);
    close();
  });
  return (
    <>
      <Text color="secondary">{advice}</Text>
      <TextField
        label={label}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={() => save.run()}
        keyboardType="number-pad"
        autoFocus
        selectTextOnFocus
      />
      <Button label="Save" onPress={save.run} busy={save.busy} />
      <Button label="Cancel" look="plain" small onPress={close} />
    </>
  );
}

export function NumberPreferenceRow(props: Props) {
  const { name, icon, title } = props;
  const value = useLive(useFeatures().settings)[name];
  const edit = () =>
    void showSheet(title, (close) => <NumberForm {...props} close={() => close()} />, {
      form: true,
    });
  return <Row icon={icon} title={title} value={formatCount(value)} onPress={edit} />;
}
