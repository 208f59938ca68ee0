import { AppError } from "@tarang/domain/common";
import express, { Router, type RequestHandler } from "express";
import type { PublishedMedia } from "../../src/services/live-class/CallService";
import type { FakeCallProvider } from "../FakeCallProvider";

interface ClientRequest {
  token: string;
  media: PublishedMedia;
}

function handleClient(respond: (body: ClientRequest) => unknown): RequestHandler {
  return (request, response) => {
    try {
      response.json(respond(JSON.parse(request.body as string) as ClientRequest) ?? null);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      response.sendStatus(403);
    }
  };
}

/** The routes that `FakeCallService` talks to, and the recordings. */
export function createCallRoutes(fake: FakeCallProvider): Router {
  return Router()
    .post(
      "/state",
      express.text(),
      handleClient(({ token, media }) => fake.exchangeState(token, media)),
    )
    .post(
      "/leave",
      express.text(),
      handleClient(({ token }) => fake.leave(token)),
    )
    .use(fake.recordings.createRouter());
}
