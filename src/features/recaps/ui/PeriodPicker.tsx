import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../design/Button';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { formatDate } from '../../../text/format';
import { addDays, periodAround, type LocalDate } from '../../../time/localDate';
import type { RecapPeriod } from '../recap';

export const periodName = (period: RecapPeriod, date: LocalDate) =>
  period === 'year' ? date.slice(0, 4) : formatDate(date, 'month');

interface Props {
  period: RecapPeriod;
  date: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function PeriodPicker({ period, date, today, onChange }: Props) {
  const { from, to } = periodAround(date, period);
  return (
    <View style={styles.row}>
      <IconButton
        icon="back"
        label={`Previous ${period}`}
        onPress={() => onChange(addDays(from, -1))}
      />
      <Text role="heading" aria-level={2} variant="title" centred style={styles.name}>
        {periodName(period, date)}
      </Text>
      <IconButton
        icon="forward"
        label={`Next ${period}`}
        onPress={() => onChange(addDays(to, 1))}
        disabled={to >= today}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  name: { flex: 1 },
});
