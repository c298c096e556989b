import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_DELIVERY_LOG, planDelivery } from './deliveryPlan';

const NOW = 1_800_000_000_000;
const HOUR_MS = 3_600_000;
const RUNNING_LOG = { received: {}, presented: {} };

function buildNotification(id: string, subjectPath = `chats/${id}`, ageMs = 0) {
  return { id, subjectPath, createdAt: NOW - ageMs };
}

function planMessage(notifications, log = RUNNING_LOG, { hasMore = false, ...context } = {}) {
  return planDelivery({ notifications, hasMore }, log, {
    now: NOW,
    registeredAt: NOW - 1_000,
    isSuppressed: () => false,
    ...context,
  });
}

const listAlertIds = ({ alerts }) => alerts.map(({ notification }) => notification.id);

test('a newly linked phone alerts only for what happened after linking', () => {
  const notifications = [buildNotification('after'), buildNotification('before', 'chats/b', 5_000)];
  expect(listAlertIds(planMessage(notifications, EMPTY_DELIVERY_LOG))).toEqual(['after']);
});

test('several notifications about one subject give one alert, the newest', () => {
  const notifications = [buildNotification('second', 'chats/a'), buildNotification('first', 'chats/a', 10)];
  expect(listAlertIds(planMessage(notifications))).toEqual(['second']);
});

test('many subjects at once give one alert that counts the others', () => {
  const notifications = range(12).map((index) => buildNotification(`n${index}`));
  expect(planMessage(notifications).alerts).toEqual([{ notification: notifications[0], otherCount: 11 }]);
});

test('a few old notifications give one alert', () => {
  const notifications = [buildNotification('a', 'chats/a', HOUR_MS), buildNotification('b', 'chats/b', 2 * HOUR_MS)];
  expect(planMessage(notifications).alerts).toEqual([{ notification: notifications[0], otherCount: 1 }]);
});

test('a suppressed notification does not alert later', () => {
  const notifications = [buildNotification('a')];
  const firstPlan = planMessage(notifications, RUNNING_LOG, { isSuppressed: () => true });
  expect([firstPlan.alerts, planMessage(notifications, firstPlan.log).alerts]).toEqual([[], []]);
});

test('a notification that was committed just before the previous one still alerts', () => {
  const { log } = planMessage([buildNotification('a')]);
  const notifications = [buildNotification('a'), buildNotification('late', 'chats/b', 200)];
  expect(listAlertIds(planMessage(notifications, log))).toEqual(['late']);
});

test('an old notification that enters the page after a newer one is cleared does not alert', () => {
  const { log } = planMessage([buildNotification('new')], RUNNING_LOG, { hasMore: true });
  expect(planMessage([buildNotification('old', 'chats/old', HOUR_MS)], log).alerts).toEqual([]);
});

test('an alert is withdrawn when its subject has no notification left', () => {
  const { log } = planMessage([buildNotification('a'), buildNotification('b')]);
  expect(planMessage([buildNotification('b')], log).clearedSubjectPaths).toEqual(['chats/a']);
});

test('an alert stays when newer notifications have pushed it out of the page', () => {
  const { log } = planMessage([buildNotification('a', 'chats/a', 5_000)]);
  expect(planMessage([buildNotification('b')], log, { hasMore: true }).clearedSubjectPaths).toEqual([]);
});

test('no notification alerts twice, whatever the messages and restarts', () => {
  const notifications = range(12).map((index) => buildNotification(`n${index}`, `chats/${index % 5}`, index * 9_000));
  fc.assert(
    fc.property(fc.array(fc.subarray(notifications)), (messages) => {
      let log = RUNNING_LOG;
      const alertIds = messages.flatMap((message) => {
        const plan = planMessage(message, log);
        log = JSON.parse(JSON.stringify(plan.log));
        return listAlertIds(plan);
      });
      expect(alertIds).toEqual([...new Set(alertIds)]);
    }),
  );
});
