import { assertUploadAllowed } from "@tarang/domain/files";
import { z } from "zod";
import { isSignatureValid, signMessage } from "../core/signature";
import type { EndpointRequest, EndpointResponse } from "../core";
import {
  DOWNLOAD_URL_LIFETIME_MIN,
  UPLOAD_URL_LIFETIME_MIN,
  type FileDescriptor,
  type FileStorage,
} from "./FileStorage";

/** Where the bytes are kept. A partly written file is never readable. */
export interface BlobStore extends Pick<FileStorage, "readHeader" | "remove"> {
  /** Resolves to false, and changes nothing, if the file already exists. */
  create(fileKey: string, bytes: Buffer): Promise<boolean>;
  read(fileKey: string): Promise<Buffer | null>;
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
    return Promise.resolve(this.signUrl("PUT", file, UPLOAD_URL_LIFETIME_MIN));
  }

  createDownloadUrl(file: FileDescriptor): Promise<string> {
    return Promise.resolve(this.signUrl("GET", file, DOWNLOAD_URL_LIFETIME_MIN));
  }

  readHeader(fileKey: string): Promise<Uint8Array | null> {
    return this.blobStore.readHeader(fileKey);
  }

  remove(fileKey: string): Promise<void> {
    return this.blobStore.remove(fileKey);
  }

  async handleRequest(request: EndpointRequest): Promise<EndpointResponse> {
    const grant = this.verifyGrant(request);
    if (!grant) return { status: 403, body: "The URL is invalid or has expired" };
    return grant.method === "PUT" ? this.receiveFile(grant, request) : this.sendFile(grant);
  }

  private getNowMs(): number {
    return this.settings.getNow?.().getTime() ?? Date.now();
  }

  private signUrl(method: Grant["method"], file: FileDescriptor, lifetimeMin: number): string {
    const { fileKey, mime, sizeBytes } = file;
    const expiresAtMs = this.getNowMs() + lifetimeMin * 60_000;
    const grant: Grant = { method, fileKey, mime, sizeBytes, expiresAtMs };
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
    return grant.method === method && this.getNowMs() < grant.expiresAtMs ? grant : null;
  }

  private async receiveFile(grant: Grant, request: EndpointRequest): Promise<EndpointResponse> {
    if (request.headers["content-type"] !== grant.mime) {
      return { status: 415, body: `Content-Type must be ${grant.mime}` };
    }
    if (request.body.length !== grant.sizeBytes) {
      return { status: 400, body: `The body must have ${grant.sizeBytes} bytes` };
    }
    const isCreated = await this.blobStore.create(grant.fileKey, request.body);
    return isCreated ? { status: 201 } : { status: 409, body: "The file already exists" };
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
