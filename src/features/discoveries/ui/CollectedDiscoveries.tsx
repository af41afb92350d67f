import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { useFeatures, useStored } from '../../../useFeatures';
import type { Walk } from '../../walks/walk';
import { showDiscovery } from './DiscoveryDetails';
import { lookOf } from './discoveryWords';
import { topics } from './queries';

export function CollectedDiscoveries({ walk }: { walk: Walk }) {
  const { collection } = useFeatures().discoveries;
  const read = () => collection.ofWalk(walk.id);
  const collected = useStored({ key: ['discoveries', 'of walk', walk.id], topics, read }).data;
  if (!collected?.length) return null;
  return (
    <Section title="Discoveries collected">
      {collected.map((discovery) => {
        const { kind, ...look } = lookOf(discovery);
        return (
          <Row
            key={discovery.id}
            {...look}
            title={discovery.name}
            detail={kind}
            onPress={() => showDiscovery(discovery, 'walk')}
          />
        );
      })}
    </Section>
  );
}
