import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../design/Icon';
import { Text } from '../../../design/Text';
import { radius, space, useColors } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import type { Offering } from '../../../services/entitlementService';

interface Props {
  offerings: readonly Offering[];
  chosen: Offering;
  onChoose: (offering: Offering) => void;
}

export function PlanPicker({ offerings, chosen, onChoose }: Props) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {offerings.map((offering) => {
        const checked = offering.id === chosen.id;
        const yearly = offering.period === 'year';
        return (
          <Touchable
            key={offering.id}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(offering)}
            style={[
              styles.plan,
              { backgroundColor: colors.card, borderColor: checked ? colors.accent : colors.card },
            ]}
          >
            <View style={styles.name}>
              <Text variant="label" color={checked ? 'accent' : 'secondary'}>
                {yearly ? 'Yearly' : 'Monthly'}
              </Text>
              {checked && <Icon name="check" size={16} color="accent" />}
            </View>
            <Text variant="figure">{offering.price}</Text>
            <Text variant="footnote" color="secondary">
              {yearly ? `${offering.pricePerMonth} a month` : 'Month by month'}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', gap: space.m },
  plan: { flex: 1, padding: space.m, borderRadius: radius.card, borderWidth: 2 },
  name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
