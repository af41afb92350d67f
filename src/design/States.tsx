import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { messageOf } from '../text/messageOf';
import { Appear } from './Appear';
import { Button } from './Button';
import { Clearing } from './Clearing';
import type { IconName } from './iconPaths';
import { Text } from './Text';
import { space, useColors } from './theme';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** Its children are the buttons that say what to do next. */
export function Empty({ icon, title, message, children }: PropsWithChildren<EmptyProps>) {
  return (
    <Appear style={styles.centre}>
      <Clearing icon={icon} />
      <Text variant="title" centred>
        {title}
      </Text>
      {!!message && (
        <Text color="secondary" centred>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </Appear>
  );
}

export function Loading() {
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label="Loading" color={useColors().secondary} />
    </View>
  );
}

export function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <Empty icon="warning" title="Something went wrong" message={messageOf(error)}>
      <Button label="Try again" look="tinted" small onPress={onRetry} />
    </Empty>
  );
}

/** Gives a query its loading and error states. */
export function Loaded<T>({
  query,
  children,
}: {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}) {
  if (query.isPending) return <Loading />;
  if (query.isError) return <Failure error={query.error} onRetry={() => void query.refetch()} />;
  return children(query.data);
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.xl,
  },
  actions: { gap: space.s, marginTop: space.s },
});
