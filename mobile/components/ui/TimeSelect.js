import { clockOfMinutes } from '@free-parking-map/rules';
import { Select } from './Select';

const HALF_HOURS = Array.from({ length: 48 }, (_, index) => clockOfMinutes(index * 30));

/** A time of day as "HH:MM", by half hours from `earliest`. Another `value` stays on offer. */
export function TimeSelect({ value, earliest = '00:00', ...props }) {
  const times = [...new Set([...HALF_HOURS.filter((time) => time >= earliest), value])].sort();
  const options = times.map((time) => ({ value: time, title: time }));
  return <Select options={options} value={value} {...props} />;
}
