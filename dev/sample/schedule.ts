import { DAY_MS, getDay, getDayStart } from "../../domain/days";
import type { Instant } from "../../domain/model";
import type { SampleRequest, Step, Story } from "./story";

const MINUTE_MS = 60_000;
const OFFICE_OPENS = 9.5 * 60;
const OFFICE_CLOSES = 19 * 60;

/** One step, with its record and its time. */
export interface ScheduledStep {
  step: Step;
  story: Story;
  /** Null where the step is the NFA's. */
  request: SampleRequest | null;
  id: string;
  nfaId: string;
  at: Instant;
}

/** Today's office hours shrink into the part of the day that has passed, so that nothing lies in the future. */
function getStepTime(daysAgo: number, minute: number, now: Instant): Instant {
  const midnight = getDayStart(getDay(now - daysAgo * DAY_MS));
  return midnight + Math.floor(minute * Math.min(MINUTE_MS, (now - midnight) / OFFICE_CLOSES));
}

function scheduleStory(story: Story, storyIndex: number, now: Instant): ScheduledStep[] {
  const nfaId = `sample-${storyIndex + 1}`;
  // Uneven gaps keep the timelines from all showing the same times.
  const firstMinute = OFFICE_OPENS + ((storyIndex * 47) % 150);
  return [null, ...(story.requests ?? [])].flatMap((request, serial) =>
    (request ?? story).steps.map((step, index) => ({
      step,
      story,
      request,
      id: request ? `${nfaId}-${serial}` : nfaId,
      nfaId,
      at: getStepTime(step.daysAgo, firstMinute + serial * 7 + index * 38, now),
    })),
  );
}

/** Every story's steps in one order of time, so that numbers follow dates. */
export const scheduleSteps = (stories: Story[], now: Instant) =>
  stories.flatMap((story, storyIndex) => scheduleStory(story, storyIndex, now)).sort((a, b) => a.at - b.at);
