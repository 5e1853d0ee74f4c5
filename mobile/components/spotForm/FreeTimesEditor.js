import { CONDITION_LIMITS, WEEKDAYS } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { NIGHTS } from '../../utils/spotForm/freeTimePresets';
import { describeFreeTime } from '../../utils/wording/conditionWords';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TimeSelect } from '../ui/TimeSelect';

function FreeTime({ value, onChange, onRemove }) {
  const { t } = useTranslation();
  const { days, from, to } = value;

  function toggle(day) {
    const chosen = WEEKDAYS.filter((other) => days.includes(other) !== (other === day));
    if (chosen.length > 0) onChange({ ...value, days: chosen });
  }

  const time = (edge) => (
    <TimeSelect
      label={t(`trust.form.${edge}`)}
      value={value[edge]}
      onChange={(chosen) => onChange({ ...value, [edge]: chosen })}
      style={styles.fill}
    />
  );
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="strong" style={styles.fill}>
          {describeFreeTime(value)}
        </Text>
        {onRemove && (
          <IconButton icon="trash-outline" label={t('trust.form.removeHours')} onPress={onRemove} />
        )}
      </View>
      <View role="group" aria-label={t('trust.form.days')} style={styles.days}>
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            title={t(`trust.conditions.days.${day}`)}
            selected={days.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </View>
      <View style={styles.row}>
        {time('from')}
        {time('to')}
      </View>
      {to <= from && to !== '00:00' && <Text variant="caption">{t('trust.form.nextDay')}</Text>}
    </Card>
  );
}

/** Days and hours, set one by one. Whatever is tapped, the value stays valid. */
export function FreeTimesEditor({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {value.map((freeTime, index) => (
        <FreeTime
          key={index}
          value={freeTime}
          onChange={(changed) => onChange(value.map((one, at) => (at === index ? changed : one)))}
          onRemove={value.length > 1 && (() => onChange(value.filter((_, at) => at !== index)))}
        />
      ))}
      {value.length < CONDITION_LIMITS.freeTimes && (
        <Button
          compact
          variant="plain"
          icon="add"
          title={t('trust.form.addHours')}
          onPress={() => onChange([...value, NIGHTS])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  card: { gap: space.xs, padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  fill: { flex: 1 },
});
