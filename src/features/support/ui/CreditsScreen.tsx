import { Row } from '../../../design/Row';
import { Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { useAction } from '../../../design/useAction';
import { useFeatures } from '../../../useFeatures';
import { CREDITS } from '../credits';

export function CreditsScreen() {
  const { system } = useFeatures();
  const open = useAction((url: string) => system.openUrl(url));
  return (
    <Screen title="Credits">
      <Section footnote="This app stands on the work of people who map the world for free.">
        {CREDITS.map(({ title, detail, url }) => (
          <Row key={url} title={title} detail={detail} onPress={() => open.run(url)} />
        ))}
      </Section>
    </Screen>
  );
}
