import { AppError, getErrorCode } from "@tarang/domain/common";
import {
  answerSheets,
  getAttemptId,
  mergeEntries,
  parseSheetEntries,
  submitAttemptContract,
  type AnswerSheet,
  type Attempt,
  type SheetEntry,
} from "@tarang/domain/online-tests";
import { serverTimestamp } from "firebase/firestore";
import { updateDocument, type Services } from "../../../services";
import { callWithClockCheck } from "./callWithClockCheck";

export interface AnswersPayload {
  testId: string;
  entries: SheetEntry[];
}

export interface SubmissionPayload extends AnswersPayload {
  isTimeUp: boolean;
}

/** Sends one student's answers and submissions to the server. Both are safe to repeat. */
export class AnswerSender {
  /** Each sheet as the server last had it, which spares a read before every save. */
  private readonly knownSheets = new Map<string, AnswerSheet>();

  constructor(
    private readonly backend: Pick<Services, "database" | "callFunction">,
    private readonly studentId: string,
    private readonly onAttempt: (attempt: Attempt) => void,
  ) {}

  /** Merges `entries` into the stored sheet. */
  async saveAnswers(payload: AnswersPayload): Promise<void> {
    const sheet = this.knownSheets.get(payload.testId) ?? (await this.readSheet(payload.testId));
    // A cancelled test has no sheet.
    if (sheet === null || (await this.tryUpdate(sheet, payload.entries))) return;

    const current = await this.readSheet(payload.testId);
    // A second phone, or an earlier save that timed out, wrote first.
    if (current?.version !== sheet.version) return this.saveAnswers(payload);

    // The sheet is closed, so the server scores it and counts the answers that came too late.
    const attempt = await this.submit({ ...payload, isTimeUp: true });
    // The deadline was extended meanwhile. This code makes the outbox try again.
    if (attempt?.status === "in_progress") throw new AppError("unreachable");
  }

  /** Returns null if the test was cancelled, since nothing is left to send then. */
  async submit(payload: SubmissionPayload): Promise<Attempt | null> {
    try {
      const { attempt } = await callWithClockCheck(() =>
        this.backend.callFunction(submitAttemptContract, payload),
      );
      this.onAttempt(attempt);
      return attempt;
    } catch (error) {
      if (getErrorCode(error) === "testCancelled") return null;
      throw error;
    }
  }

  private async readSheet(testId: string): Promise<AnswerSheet | null> {
    const sheetId = getAttemptId(testId, this.studentId);
    const sheet = await this.backend.database.getDocument(answerSheets, sheetId);
    if (sheet) this.knownSheets.set(testId, sheet);
    else this.knownSheets.delete(testId);
    return sheet;
  }

  /** Returns false if the rules refuse the update: `sheet` is outdated or closed. */
  private async tryUpdate(sheet: AnswerSheet, entries: SheetEntry[]): Promise<boolean> {
    const fields = {
      entriesJson: JSON.stringify(mergeEntries(parseSheetEntries(sheet), entries)),
      version: sheet.version + 1,
    };
    try {
      await this.backend.database.commit(
        updateDocument(answerSheets, sheet.id, { ...fields, updatedAt: serverTimestamp() }),
      );
    } catch (error) {
      if (["forbidden", "notFound"].includes(getErrorCode(error))) return false;
      throw error;
    }
    this.knownSheets.set(sheet.testId, { ...sheet, ...fields });
    return true;
  }
}
