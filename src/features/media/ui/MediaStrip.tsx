import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { Loaded } from '../../../design/States';
import { useAction } from '../../../design/useAction';
import { useFeatures, useLive } from '../../../useFeatures';
import type { Walk } from '../../walks/walk';
import { useWalkMedia } from './queries';
import { PhotoRow } from './WalkPhotos';

const allow = {
  title: 'Allow photos',
  detail: 'See the photos and videos from this walk here, and on the map where you took them.',
};

const prompts = {
  undetermined: allow,
  denied: allow,
  limited: {
    title: 'Allow all photos',
    detail: 'The app sees only the photos that you picked, so some from this walk may be missing.',
  },
};

export function MediaStrip({ walk }: { walk: Walk }) {
  const { media } = useFeatures();
  const access = useLive(media.access);
  const query = useWalkMedia(walk.id);
  const request = useAction(media.requestAccess);
  if (access === null || (access === 'granted' && !query.isError && !query.data?.length))
    return null;
  return (
    <Section title="Photos and videos">
      <Loaded query={query}>
        {(items) => items.length > 0 && <PhotoRow walk={walk} items={items} />}
      </Loaded>
      {access !== 'granted' && (
        <Row icon="photo" tone="info" {...prompts[access]} onPress={request.run} />
      )}
    </Section>
  );
}
