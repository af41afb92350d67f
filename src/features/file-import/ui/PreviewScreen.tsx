import { memo, useCallback, useMemo, useState } from 'react';
import { Banner } from '../../../design/Banner';
import { Button } from '../../../design/Button';
import { IconTile } from '../../../design/Icon';
import { Row } from '../../../design/Row';
import { Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { useAction } from '../../../design/useAction';
import { counted, formatArea, formatCount, formatDate, formatDistance } from '../../../text/format';
import { localDate } from '../../../time/localDate';
import { useFeatures, useLive } from '../../../useFeatures';
import { RouteThumbnail } from '../../walks/ui/RouteThumbnail';
import { walkTitle } from '../../walks/walkTitle';
import { tickedAtFirst, type Offer, type Preview } from '../preview';
import { FailureBanner } from './FailureBanner';
import { ShortList } from './ShortList';
import { SkippedFiles } from './SkippedFiles';

const PICTURE = 48;

const GROUPS: readonly { kind: Offer['kind']; title: string; footnote?: string }[] = [
  {
    kind: 'layer',
    title: 'Cleared ground',
    footnote: 'Fog of World keeps no walks, so its ground becomes a layer that you can remove.',
  },
  { kind: 'walk', title: 'Walks and hikes' },
  { kind: 'run', title: 'Runs', footnote: 'A ticked run clears fog and is listed as a walk.' },
  {
    kind: 'log',
    title: 'All-day logs',
    footnote: 'Mostly standing still. A ticked log becomes one long walk.',
  },
  { kind: 'deleted', title: 'Deleted earlier', footnote: 'Tick a walk to bring it back.' },
];

type Tick = (offers: readonly Offer[], ticked: boolean) => void;

const OfferRow = memo(function OfferRow({
  offer,
  ticked,
  tick,
}: {
  offer: Offer;
  ticked: boolean;
  tick: Tick;
}) {
  const { units } = useLive(useFeatures().settings);
  const look =
    offer.kind === 'layer'
      ? {
          title: offer.name,
          detail: formatArea(offer.areaM2, units),
          leading: <IconTile name="layers" size={PICTURE} />,
        }
      : {
          title: walkTitle(offer),
          detail: `${formatDate(localDate(offer.startedAt, offer.utcOffsetMin), 'medium')} · ${formatDistance(offer.distanceM, units)}`,
          leading: <RouteThumbnail path={offer.thumbnail} size={PICTURE} />,
        };
  return <Row {...look} checked={ticked} onPress={() => tick([offer], !ticked)} />;
});

function importLabel(ticked: readonly Offer[]): string {
  const layers = ticked.filter(({ kind }) => kind === 'layer').length;
  const walks = ticked.length - layers;
  const what = [walks > 0 && counted(walks, 'walk'), layers > 0 && counted(layers, 'layer')];
  return `Import ${what.filter(Boolean).join(' and ')}`.trim();
}

export function PreviewScreen({ preview: { offers, skipped } }: { preview: Preview }) {
  const { fileImport } = useFeatures();
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  const isTicked = (offer: Offer) => choices.get(offer.id) ?? tickedAtFirst(offer);
  const tick = useCallback<Tick>(
    (changed, ticked) =>
      setChoices((old) => new Map([...old, ...changed.map(({ id }) => [id, ticked] as const)])),
    [],
  );
  const groups = useMemo(
    () =>
      GROUPS.map((group) => ({
        ...group,
        members: offers.filter(({ kind }) => kind === group.kind).reverse(),
      })).filter(({ members }) => members.length > 0),
    [offers],
  );
  const ticked = offers.filter(isTicked);
  const save = useAction(() => fileImport.save(isTicked));
  const close = useAction(fileImport.close);

  return (
    <Screen
      title="Import"
      footer={
        offers.length === 0 ? (
          <Button label="Try other files" onPress={close.run} />
        ) : (
          <>
            <Button label={importLabel(ticked)} disabled={ticked.length === 0} onPress={save.run} />
            <Button label="Cancel" look="plain" small onPress={close.run} />
          </>
        )
      }
    >
      <FailureBanner />
      {offers.length === 0 && (
        <Banner
          icon="info"
          title="Nothing new to import"
          message="Your walks and your map are unchanged."
        />
      )}
      {groups.map(({ kind, title, footnote, members }) => (
        <Section key={kind} title={title} footnote={footnote}>
          {members.length > 2 && (
            <Row
              title={`All ${formatCount(members.length)}`}
              checked={members.every(isTicked)}
              onPress={() => tick(members, !members.every(isTicked))}
            />
          )}
          <ShortList
            items={members}
            row={(offer) => (
              <OfferRow key={offer.id} offer={offer} ticked={isTicked(offer)} tick={tick} />
            )}
          />
        </Section>
      ))}
      <SkippedFiles skipped={skipped} />
    </Screen>
  );
}
