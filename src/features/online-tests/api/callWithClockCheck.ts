import { reportError } from "../../../lib/reportError";
import { getServerNow, synchronizeServerClock } from "../../../lib/serverClock";

/**
 * Makes a call whose result carries the server's time, and corrects the app's clock if that time
 * does not fall within the call. A clock that agrees is kept, because a large response takes
 * seconds to arrive on a weak network and would set it back by as much.
 */
export async function callWithClockCheck<T extends { serverNow: Date }>(
  call: () => Promise<T>,
): Promise<T> {
  const sentAt = getServerNow();
  const result = await call();
  if (result.serverNow < sentAt || result.serverNow > getServerNow()) {
    synchronizeServerClock(result.serverNow).catch(reportError);
  }
  return result;
}
