import type { SharedFile } from '../../../src/services/shareSheet';
import { counted } from '../../../src/text/format';
import type { OutboxItem } from '../../stand-ins/outbox';
import { Note } from '../panel/controls';
import { openTab } from '../panel/panelState';
import type { Phone } from '../simulator/phone';
import { useSimulator, useValue } from '../simulator/simulator';
import type { Subject } from '../simulator/subject';

/** Like an app that receives a file, the outbox keeps a copy: the original may be replaced. */
export function outboxServices({ standIns }: Phone) {
  async function copyOf(file: SharedFile): Promise<SharedFile> {
    const bytes = await (await fetch(file.uri)).arrayBuffer();
    return { ...file, uri: URL.createObjectURL(new Blob([bytes], { type: file.mimeType })) };
  }
  const share = async (files: readonly SharedFile[]) =>
    standIns.shareSheet.share(await Promise.all(files.map(copyOf)));
  return { shareSheet: { share } };
}

function Attachment({ uri, name, mimeType }: SharedFile) {
  const [kind] = mimeType.split('/');
  const viewable = kind === 'image' || kind === 'video';
  return (
    <>
      {kind === 'image' && <img src={uri} alt={name} />}
      {kind === 'video' && <video src={uri} aria-label={name} controls muted />}
      <a href={uri} target="_blank" download={viewable ? undefined : name}>
        {name}
      </a>
    </>
  );
}

function Contents({ item }: { item: OutboxItem }) {
  switch (item.kind) {
    case 'share':
      return (
        <>
          <strong>Shared {counted(item.files.length, 'file')}</strong>
          {item.files.map((file) => (
            <Attachment key={file.uri} {...file} />
          ))}
        </>
      );
    case 'mail':
      return (
        <>
          <strong>{item.subject}</strong>
          <Note>Mail draft to {item.to}</Note>
          <pre>{item.body.trim()}</pre>
        </>
      );
    case 'link':
      return (
        <>
          <strong>Opened a link</strong>
          <a href={item.url} target="_blank" rel="noreferrer">
            {item.url}
          </a>
        </>
      );
    case 'system-settings':
      return (
        <>
          <strong>Opened the phone’s Settings</strong>
          <Note>Here, permissions are under the Phone tab.</Note>
        </>
      );
  }
}

function Outbox() {
  const items = useValue(useSimulator().services.outbox.items);
  if (items.length === 0) return <Note>Whatever the app shares, exports or mails lands here.</Note>;
  return items.map((item, i) => (
    <article key={items.length - i} className="parcel">
      <Contents item={item} />
    </article>
  ));
}

export const outboxSubject: Subject = {
  sections: [{ tab: 'Outbox', title: 'Outbox', Controls: Outbox }],
  // As on a phone, whatever the app opens comes to the front.
  connect: ({ services }) =>
    services.outbox.items.subscribe(([latest]) =>
      openTab.set(latest?.kind === 'system-settings' ? 'Phone' : 'Outbox'),
    ),
};
