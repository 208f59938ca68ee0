import { randomUUID } from "node:crypto";
import { addDuration } from "@tarang/domain/common";
import { assertUploadAllowed } from "@tarang/domain/files";
import { z } from "zod";
import {
  isSignatureValid,
  signMessage,
  type EndpointRequest,
  type EndpointResponse,
} from "../core";
import {
  DOWNLOAD_URL_LIFETIME_MIN,
  UPLOAD_URL_LIFETIME_MIN,
  type FileDescriptor,
  type FileMetadata,
  type FileStorage,
} from "./FileStorage";

/** Outlasts every upload URL issued before the removal, and a request still running on one. */
const TOMBSTONE_LIFETIME_MIN = 2 * UPLOAD_URL_LIFETIME_MIN;

/** Marks the latest removal of a file. The store may delete it after `expiresAt`. */
interface Tombstone {
  removalId: string;
  expiresAt: Date;
}

/** Where the bytes are kept. A partly written file is never readable. */
export interface BlobStore extends Pick<FileStorage, "readMetadata"> {
  /**
   * Resolves to false, and stores nothing, if the file exists or has a tombstone with another
   * `removalId`.
   */
  create(fileKey: string, bytes: Buffer, removalId: string | undefined): Promise<boolean>;
  read(fileKey: string): Promise<Buffer | null>;
  /** Replaces the file, or its previous tombstone, with `tombstone`. */
  remove(fileKey: string, tombstone: Tombstone): Promise<void>;
  /** Resolves to undefined if the file has no tombstone. */
  getRemovalId(fileKey: string): Promise<string | undefined>;
}

export interface SignedUrlSettings {
  /** The URL at which `handleRequest` is served. */
  endpointUrl: string;
  signingSecret: string;
  getNow?: () => Date;
}

const querySchema = z.object({ grant: z.string(), signature: z.string() });

/** What one signed URL permits. */
interface Grant extends FileDescriptor {
  method: "PUT" | "GET";
  /** Of the file's tombstone when an upload URL was issued, so a later removal revokes the URL. */
  removalId?: string;
  expiresAtMs: number;
}

/** The prefix keeps a signature for another purpose from passing as a grant. */
function toSignedMessage(encodedGrant: string): string {
  return `file-grant:${encodedGrant}`;
}

/** Serves a `BlobStore` through short-lived signed URLs. */
export class SignedUrlFileStorage implements FileStorage {
  constructor(
    private readonly blobStore: BlobStore,
    private readonly settings: SignedUrlSettings,
  ) {}

  async createUploadUrl(file: FileDescriptor): Promise<string> {
    assertUploadAllowed(file);
    const removalId = await this.blobStore.getRemovalId(file.fileKey);
    return this.signUrl("PUT", file, UPLOAD_URL_LIFETIME_MIN, removalId);
  }

  createDownloadUrl(file: FileDescriptor): Promise<string> {
    return Promise.resolve(this.signUrl("GET", file, DOWNLOAD_URL_LIFETIME_MIN));
  }

  readMetadata(fileKey: string): Promise<FileMetadata | null> {
    return this.blobStore.readMetadata(fileKey);
  }

  remove(fileKey: string): Promise<void> {
    const expiresAt = addDuration(this.getNow(), { minutes: TOMBSTONE_LIFETIME_MIN });
    return this.blobStore.remove(fileKey, { removalId: randomUUID(), expiresAt });
  }

  async handleRequest(request: EndpointRequest): Promise<EndpointResponse> {
    const grant = this.verifyGrant(request);
    if (!grant) return { status: 403, body: "The URL is invalid or has expired" };
    return grant.method === "PUT" ? this.receiveFile(grant, request) : this.sendFile(grant);
  }

  private getNow(): Date {
    return this.settings.getNow?.() ?? new Date();
  }

  private signUrl(
    method: Grant["method"],
    file: FileDescriptor,
    lifetimeMin: number,
    removalId?: string,
  ): string {
    const { fileKey, mime, sizeBytes } = file;
    const expiresAtMs = addDuration(this.getNow(), { minutes: lifetimeMin }).getTime();
    const grant: Grant = { method, fileKey, mime, sizeBytes, removalId, expiresAtMs };
    const encodedGrant = Buffer.from(JSON.stringify(grant)).toString("base64url");
    const signature = signMessage(this.settings.signingSecret, toSignedMessage(encodedGrant));
    return `${this.settings.endpointUrl}?grant=${encodedGrant}&signature=${signature}`;
  }

  private verifyGrant({ method, query }: EndpointRequest): Grant | null {
    const { data } = querySchema.safeParse(query);
    if (!data) return null;
    const message = toSignedMessage(data.grant);
    if (!isSignatureValid(this.settings.signingSecret, message, data.signature)) return null;
    const grant = JSON.parse(Buffer.from(data.grant, "base64url").toString()) as Grant;
    return grant.method === method && this.getNow().getTime() < grant.expiresAtMs ? grant : null;
  }

  private async receiveFile(grant: Grant, request: EndpointRequest): Promise<EndpointResponse> {
    if (request.headers["content-type"] !== grant.mime) {
      return { status: 415, body: `Content-Type must be ${grant.mime}` };
    }
    if (request.body.length !== grant.sizeBytes) {
      return { status: 400, body: `The body must have ${grant.sizeBytes} bytes` };
    }
    const isCreated = await this.blobStore.create(grant.fileKey, request.body, grant.removalId);
    return isCreated ? { status: 201 } : { status: 409, body: "The file exists or was removed" };
  }

  private async sendFile({ fileKey, mime }: Grant): Promise<EndpointResponse> {
    const body = await this.blobStore.read(fileKey);
    if (!body) return { status: 404, body: "The file does not exist" };
    const headers = {
      "Content-Type": mime,
      "Cache-Control": "private, no-store",
      "X-Content-Type-Options": "nosniff",
    };
    return { status: 200, headers, body };
  }
}
