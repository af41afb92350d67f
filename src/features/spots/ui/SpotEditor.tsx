import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../design/Button';
import { ask, toast } from '../../../design/overlays';
import { goBack, Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { TextField } from '../../../design/TextField';
import { radius, space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { useFeatures } from '../../../useFeatures';
import { ProGate } from '../../pro/ui/ProGate';
import { lengthOf, NOTE_MAX, problemsWith, TITLE_MAX, type SpotDraft } from '../spot';
import { SpotMap } from './SpotMap';
import { SpotPicture } from './SpotPicture';

function PhotoField({
  uri,
  onChange,
}: {
  uri: string | null;
  onChange: (uri: string | null) => void;
}) {
  const { camera } = useFeatures();
  const choose = useAction(async (from: 'camera' | 'library') => {
    const chosen = await camera.choosePhoto(from);
    if (chosen) onChange(chosen);
  });
  if (uri)
    return (
      <View>
        <SpotPicture uri={uri} style={styles.photo} />
        <View style={styles.remove}>
          <IconButton glass icon="close" label="Remove photo" onPress={() => onChange(null)} />
        </View>
      </View>
    );
  const button = {
    look: 'tinted',
    small: true,
    disabled: choose.busy,
    style: styles.source,
  } as const;
  return (
    <View style={styles.sources}>
      <Button {...button} label="Take photo" icon="camera" onPress={() => choose.run('camera')} />
      <Button {...button} label="Choose photo" icon="photo" onPress={() => choose.run('library')} />
    </View>
  );
}

function useAskBeforeLeaving(unsaved: boolean) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await ask({
      title: 'Discard your changes?',
      choices: [{ value: true, label: 'Discard', look: 'danger' }],
      cancel: 'Keep editing',
    });
    if (discard) navigation.dispatch(data.action);
  });
}

interface Props {
  title: string;
  initial: SpotDraft;
  save: (draft: SpotDraft) => Promise<unknown>;
}

/** The gate lies inside, so that a draft is still there after a lapse and a renewal. */
export function SpotEditor({ title, initial, save }: Props) {
  const [original] = useState(initial);
  const [draft, setDraft] = useState(original);
  const [stage, setStage] = useState<'writing' | 'refused' | 'saved'>('writing');
  const change = (fields: Partial<SpotDraft>) => setDraft((before) => ({ ...before, ...fields }));
  const problems = problemsWith(draft);

  useAskBeforeLeaving(stage !== 'saved' && JSON.stringify(draft) !== JSON.stringify(original));
  useEffect(() => {
    if (stage === 'saved') goBack();
  }, [stage]);

  const submit = useAction(async () => {
    if (problems.title) setStage('refused');
    await save(draft);
    toast('Spot saved.');
    setStage('saved');
  });

  return (
    <ProGate feature="spots">
      <Screen
        title={title}
        footer={
          <Button label="Save" busy={submit.busy || stage === 'saved'} onPress={submit.run} />
        }
      >
        <TextField
          label="Title"
          placeholder="The bench with the view"
          hint={`${lengthOf(draft.title)} / ${TITLE_MAX}`}
          error={draft.title || stage === 'refused' ? problems.title : null}
          value={draft.title}
          onChangeText={(text) => change({ title: text })}
          returnKeyType="done"
        />
        <TextField
          label="Note"
          placeholder="Optional"
          hint={`${lengthOf(draft.note)} / ${NOTE_MAX}`}
          error={problems.note}
          value={draft.note}
          onChangeText={(note) => change({ note })}
          multiline
        />
        <PhotoField uri={draft.photoUri} onChange={(photoUri) => change({ photoUri })} />
        <Section footnote="Tap the map to move the pin.">
          <SpotMap at={draft} onMove={change} />
        </Section>
      </Screen>
    </ProGate>
  );
}

const styles = StyleSheet.create({
  photo: { height: 180, borderRadius: radius.card },
  remove: { position: 'absolute', top: space.s, right: space.s },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  source: { flexGrow: 1 },
});
