import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';
import { Button } from '../../../design/Button';
import { Empty } from '../../../design/States';
import { useColors } from '../../../design/theme';

export function ScreenCrash({ error, retry }: ErrorBoundaryProps) {
  return (
    <View style={{ flex: 1, backgroundColor: useColors().background }}>
      <Empty
        icon="warning"
        title="This screen stopped working"
        message={`Your walks are safe, and a walk in progress is still being recorded. (${error.message})`}
      >
        <Button label="Try again" onPress={() => void retry()} />
      </Empty>
    </View>
  );
}
