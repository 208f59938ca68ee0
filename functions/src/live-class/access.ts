import { AppError } from "@tarang/domain/common";
import { sessions, type Session } from "@tarang/domain/sessions";
import { requireDocument, type CallerContext } from "../core";
import { requireActiveEnrollment } from "../courses";
import { requireOwnedSession } from "../sessions";

export function assertLive(session: Session): void {
  if (session.status !== "live" || session.mode !== "call") throw new AppError("sessionNotLive");
}

export async function requireOwnedLiveSession(context: CallerContext, sessionId: string) {
  const session = await requireOwnedSession(context, sessionId);
  assertLive(session);
  return session;
}

export async function getCallCredentials(
  context: CallerContext,
  { sessionId }: { sessionId: string },
) {
  const { caller, services } = context;
  const session = await requireDocument(context, sessions, sessionId);
  const isHost = session.teacherId === caller.id;
  if (!isHost) await requireActiveEnrollment(context, session.batchId);
  assertLive(session);
  if (!services.callProvider) throw new AppError("callsUnavailable");
  const credentials = await services.callProvider.createCredentials({
    callId: sessionId,
    participantId: caller.id,
    role: isHost ? "host" : "viewer",
  });
  // A removal since the first check would not have revoked these credentials.
  if (!isHost) await requireActiveEnrollment(context, session.batchId);
  return credentials;
}
