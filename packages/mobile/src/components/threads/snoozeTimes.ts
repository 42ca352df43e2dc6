import { addDays, addHours, nextMonday, setHours, startOfDay, startOfHour } from 'date-fns';

const MORNING_HOUR = 8;
const EVENING_HOUR = 18;
const LATER_TODAY_HOURS = 3;

interface SnoozePreset {
  name: 'laterToday' | 'thisEvening' | 'tomorrow' | 'nextWeek';
  time: Date;
}

export function getNextMorning(now: Date): Date {
  return setHours(startOfDay(addDays(now, 1)), MORNING_HOUR);
}

export function listSnoozePresets(now: Date): SnoozePreset[] {
  const laterToday = startOfHour(addHours(now, LATER_TODAY_HOURS));
  const evening = setHours(startOfDay(now), EVENING_HOUR);
  const tomorrow = getNextMorning(now);
  const presets: (SnoozePreset | false)[] = [
    laterToday.getHours() >= MORNING_HOUR &&
      laterToday < evening && { name: 'laterToday', time: laterToday },
    addHours(now, 1) < evening && { name: 'thisEvening', time: evening },
    { name: 'tomorrow', time: tomorrow },
    { name: 'nextWeek', time: nextMonday(tomorrow) },
  ];
  return presets.filter((preset) => preset !== false);
}
