import type { Page } from '@playwright/test';
import { savePastCall } from '@dev/sample/pastCall';

export const AYSE = { name: 'Ayşe Demir', companyName: 'Marmara Hukuk', phones: ['+905551112233'] };

/** Logs a finished call. By default Deniz answered Ayşe a moment ago, and it has a recording and a summary. */
export function logCall(company, id: string, changes = {}) {
  const call = { direction: 'in', outcome: 'answered', number: AYSE.phones[0], userId: 'deniz', minutesAgo: 1 };
  return savePastCall(company, { id, ...call, ...changes });
}

export function logMissedCall(company, id: string, changes = {}) {
  return logCall(company, id, { outcome: 'missed', userId: undefined, ...changes });
}

/** Finds the rows of the Calls tab whose label starts with `labelStart`. */
export function getCallRow(page: Page, labelStart: string) {
  return page.getByRole('button').and(page.locator(`[aria-label^="${labelStart}"]`));
}

/** Audio elements are not in the document. Returns the function that reads the state of the latest recording's. */
export async function observeRecordingAudio(page: Page) {
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (this.src.includes('/recordings/')) window.recordingAudio = this;
      return play.call(this);
    };
  });
  return () =>
    page.evaluate(() => {
      const { paused, currentTime, playbackRate } = window.recordingAudio ?? {};
      return { isPlaying: paused === false && currentTime > 0, currentTime, playbackRate };
    });
}
