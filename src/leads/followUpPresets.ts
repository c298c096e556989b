import moment from 'moment';

const MORNING_HOUR = 10;

/** Returns the follow-up times that are one tap away, in the device's time zone. */
export function getFollowUpPresets(now: number) {
  return {
    inOneHour: moment(now).add(1, 'hour').startOf('minute').valueOf(),
    tomorrow: moment(now).add(1, 'day').startOf('day').hour(MORNING_HOUR).valueOf(),
    inOneWeek: moment(now).add(1, 'week').startOf('day').hour(MORNING_HOUR).valueOf(),
  };
}
