import { useEffect, useState } from "react";
import { DATA_FORMAT, FORMAT_DOCUMENT_ID, getStoredFormat } from "../../domain/dataFormat";
import { useServices } from "../backend/services";
import { watchOne } from "../reading/documentListener";
import { subscribeWithRetry } from "../subscribeWithRetry";

const RETRY_DELAY_MS = 5000;

/** The format of the project's documents. It is taken to be this app's until the server answers, so launch never waits. */
export function useDataFormat(): number {
  const { liveDb } = useServices();
  const [format, setFormat] = useState(DATA_FORMAT);

  useEffect(() => {
    return subscribeWithRetry((scheduleRetry) =>
      watchOne(
        liveDb,
        ["settings", FORMAT_DOCUMENT_ID],
        (document) => setFormat(getStoredFormat(document)),
        () => scheduleRetry(RETRY_DELAY_MS),
      ),
    );
  }, [liveDb]);

  return format;
}
