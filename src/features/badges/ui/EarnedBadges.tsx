import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import type { Walk } from '../../walks/walk';
import { BadgeArt } from './BadgeArt';
import { showBadge } from './BadgeDetails';
import { useBadges } from './useBadges';

export function EarnedBadges({ walk }: { walk: Walk }) {
  const earned = useBadges().data?.filter((badge) => badge.award?.walkId === walk.id);
  if (!earned?.length) return null;
  return (
    <Section title="Badges earned">
      {earned.map((badge) => (
        <Row
          key={badge.code}
          leading={<BadgeArt art={badge.art} size={56} />}
          title={badge.title}
          detail={badge.criterion}
          onPress={() => showBadge(badge, { linkWalk: false })}
        />
      ))}
    </Section>
  );
}
