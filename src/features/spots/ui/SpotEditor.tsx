import { useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../design/Banner';
import { Button, IconButton } from '../../../design/Button';
import { ask, toast } from '../../../design/overlays';
import { goBack, Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Loading } from '../../../design/States';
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

const askToDiscard = () =>
  ask({
    title: 'Discard your changes?',
    choices: [{ value: true, label: 'Discard', look: 'danger' }],
    cancel: 'Keep editing',
  });

const titleOf = (spotId: string | null) => (spotId ? 'Edit spot' : 'New spot');

interface Props {
  /** Null for a new spot. */
  spotId: string | null;
  initial: SpotDraft;
  save: (draft: SpotDraft) => Promise<unknown>;
}

/** The gate lies inside, so that a draft is still there after a lapse and a renewal. */
function Form({ spotId, initial, save, kept }: Props & { kept: SpotDraft | null }) {
  const { spots, background } = useFeatures();
  const navigation = useNavigation();
  const [original] = useState(initial);
  const [draft, setDraft] = useState(kept ?? original);
  const [resumed, setResumed] = useState(!!kept);
  const [stage, setStage] = useState<'writing' | 'refused' | 'saved'>('writing');
  const change = (fields: Partial<SpotDraft>) => setDraft((before) => ({ ...before, ...fields }));
  const problems = problemsWith(draft);

  const unsaved = stage !== 'saved' && JSON.stringify(draft) !== JSON.stringify(original);
  useEffect(() => {
    background.run(() => spots.drafts.keep(spotId, unsaved ? draft : null));
  }, [background, spots, spotId, unsaved, draft]);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!(await askToDiscard())) return;
    background.run(() => spots.drafts.keep(spotId, null));
    navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (stage === 'saved') goBack();
  }, [stage]);

  const submit = useAction(async () => {
    if (problems.title) setStage('refused');
    await save(draft);
    toast('Spot saved.');
    setStage('saved');
  });

  async function startAfresh() {
    if (!(await askToDiscard())) return;
    setDraft(original);
    setResumed(false);
  }

  return (
    <ProGate feature="spots">
      <Screen
        title={titleOf(spotId)}
        footer={
          <Button label="Save" busy={submit.busy || stage === 'saved'} onPress={submit.run} />
        }
      >
        {resumed && (
          <Banner
            icon="pencil"
            title="You hadn’t saved this yet"
            action={{ label: 'Start afresh', onPress: () => void startAfresh() }}
          />
        )}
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
          <SpotMap key={String(resumed)} at={draft} onMove={change} />
        </Section>
      </Screen>
    </ProGate>
  );
}

export function SpotEditor(props: Props) {
  const { drafts } = useFeatures().spots;
  const kept = useQuery({
    queryKey: ['spot draft', props.spotId],
    queryFn: () => drafts.read(props.spotId),
    gcTime: 0,
  });
  if (!kept.isPending) return <Form {...props} kept={kept.data ?? null} />;
  return (
    <Screen title={titleOf(props.spotId)}>
      <Loading />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { height: 180, borderRadius: radius.card },
  remove: { position: 'absolute', top: space.s, right: space.s },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  source: { flexGrow: 1 },
});
