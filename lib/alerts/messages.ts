import type { Alert } from "../../domain/alerts/alerts";
import { formatCount, joinWithDots } from "../../domain/text";
import { paths } from "../paths";

const MAX_SUMMARY_LINES = 5;

export interface NotificationMessage {
  /** A later notification with the same identifier replaces this one. */
  identifier?: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

function getSummaryHeading(alerts: Alert[], oldestAlert: Alert): Pick<NotificationMessage, "title" | "path"> {
  const count = alerts.length;
  if (alerts.every(({ reason }) => reason === "to-decide"))
    return { title: `${count} records need your approval`, path: paths.inQueue(oldestAlert.record) };
  if (alerts.every(({ reason }) => reason === "to-order"))
    return { title: `${count} requests are ready to order`, path: paths.view("ready-to-order") };
  // The list of all updates omits requests that are ready to order.
  const hasRequestToOrder = alerts.some(({ reason }) => reason === "to-order");
  return { title: `${count} updates for you`, path: hasRequestToOrder ? paths.needsYou : "/updates" };
}

/** The one notification that announces all of `alerts`. Null if there are none. */
export function createAlertMessage(alerts: Alert[]): NotificationMessage | null {
  const newestFirst = [...alerts].sort((a, b) => b.at - a.at);
  const oldestAlert = newestFirst.at(-1);
  if (!oldestAlert) return null;
  if (alerts.length === 1) {
    const { record, headline, actorName } = oldestAlert;
    return {
      identifier: record.id,
      title: headline,
      body: joinWithDots(record.title, actorName),
      path: paths.record(record),
    };
  }

  const lines = newestFirst.slice(0, MAX_SUMMARY_LINES).map(({ headline }) => headline);
  if (alerts.length > lines.length) lines.push(`and ${alerts.length - lines.length} more`);
  return { ...getSummaryHeading(alerts, oldestAlert), body: lines.join("\n") };
}

export const createReminderMessage = (waitingCount: number): NotificationMessage => ({
  title: `${formatCount(waitingCount, "record is", "records are")} waiting for you`,
  body: "Open Mohar to see what needs you.",
  path: paths.needsYou,
});
