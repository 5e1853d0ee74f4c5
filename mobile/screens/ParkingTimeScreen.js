import { MINUTE_MS, minutesOfClock, moscowDay, startOfDay } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/ui/Button';
import { ChipGroup } from '../components/ui/ChipGroup';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { TimeSelect } from '../components/ui/TimeSelect';
import { useStay } from '../hooks/useStay';
import { setParkingTime } from '../stores/map/parkingTime';
import { goBack } from '../stores/navigation/navigationRef';
import { describeDay, stayOptions } from '../utils/wording/conditionWords';
import { formatTime } from '../utils/wording/format';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const DAYS_AHEAD = 7;
const STAYS = [60, 120, 180, 240, 540, 720, 1440];
const USUAL_START = '09:00';

export function ParkingTimeScreen() {
  const { t } = useTranslation();
  const { now, parkAt, minutes } = useStay();
  const soonest = (Math.floor(now / HALF_HOUR_MS) + 1) * HALF_HOUR_MS;
  const day = parkAt === now ? null : moscowDay(parkAt);
  const time = day ? formatTime(parkAt) : USUAL_START;
  const days = [];
  for (let next = moscowDay(soonest); next <= moscowDay(now) + DAYS_AHEAD; next++) {
    days.push({ value: next, title: describeDay(startOfDay(next), now) });
  }

  function choose(changes) {
    const chosen = { day, time, minutes, ...changes };
    const start = startOfDay(chosen.day) + minutesOfClock(chosen.time) * MINUTE_MS;
    setParkingTime({ parkAt: chosen.day && Math.max(soonest, start), minutes: chosen.minutes });
  }

  return (
    <Screen
      title={t('trust.when.title')}
      footer={<Button title={t('trust.when.done')} onPress={goBack} />}
    >
      <ChipGroup
        label={t('trust.when.day')}
        options={[{ value: null, title: t('trust.when.now') }, ...days]}
        value={day}
        onChange={(chosen) => choose({ day: chosen })}
      />
      {day !== null && (
        <TimeSelect
          label={t('trust.when.time')}
          value={time}
          earliest={day === moscowDay(soonest) ? formatTime(soonest) : undefined}
          onChange={(chosen) => choose({ time: chosen })}
        />
      )}
      <ChipGroup
        label={t('trust.when.length')}
        options={[{ value: 0, title: t('trust.when.anyLength') }, ...stayOptions(STAYS, minutes)]}
        value={minutes}
        onChange={(chosen) => choose({ minutes: chosen })}
      />
      <Text variant="muted">{t('trust.when.hint')}</Text>
    </Screen>
  );
}
