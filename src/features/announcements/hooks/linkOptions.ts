import type { AnnouncementLink, AnnouncementTarget } from "@tarang/domain/announcements";
import { courses } from "@tarang/domain/courses";
import { materials } from "@tarang/domain/material";
import { onlineTests } from "@tarang/domain/online-tests";
import { OPEN_STATUSES, sessions } from "@tarang/domain/sessions";
import { formatDateTime } from "../../../lib/format";
import { mapQuery, useLiveList, type QueryState } from "../../../lib/query";
import { useAccount } from "../../auth";

const MAX_OPTION_COUNT = 50;

export type LinkType = AnnouncementTarget["name"];

interface LinkOption extends AnnouncementLink {
  id: string;
  details?: string;
}

function toOption(
  { id, title }: { id: string; title: string },
  target: AnnouncementTarget,
  details?: string,
): LinkOption {
  return { id, title, target, details };
}

/** What an announcement to the batch can open. Only the list of `type` is read. */
export function useLinkOptions(type: LinkType, batchId: string | null): QueryState<LinkOption[]> {
  const teacherFilter: ["teacherId", "==", string] = ["teacherId", "==", useAccount().userId];
  const batchFilter: ["batchId", "==", string | null] = ["batchId", "==", batchId];
  const limit = MAX_OPTION_COUNT;
  const testList = useLiveList(
    type === "Test"
      ? {
          collection: onlineTests,
          where: [teacherFilter, batchFilter],
          orderBy: [["opensAt", "desc"]],
          limit,
        }
      : null,
  );
  const sessionList = useLiveList(
    type === "Session"
      ? {
          collection: sessions,
          where: [batchFilter, ["status", "in", OPEN_STATUSES]],
          orderBy: [["startsAt", "asc"]],
          limit,
        }
      : null,
  );
  const materialList = useLiveList(
    type === "Material"
      ? {
          collection: materials,
          where: [teacherFilter, batchFilter],
          orderBy: [["updatedAt", "desc"]],
          limit,
        }
      : null,
  );
  const courseList = useLiveList(
    type === "Course"
      ? { collection: courses, where: [teacherFilter], orderBy: [["createdAt", "desc"]], limit }
      : null,
  );

  switch (type) {
    case "Test":
      return mapQuery(testList, (all) =>
        all
          .filter(({ status }) => status !== "cancelled")
          .map((test) =>
            toOption(
              test,
              { name: type, params: { testId: test.id } },
              formatDateTime(test.opensAt),
            ),
          ),
      );
    case "Session":
      return mapQuery(sessionList, (all) =>
        all.map((session) =>
          toOption(
            session,
            { name: type, params: { sessionId: session.id } },
            formatDateTime(session.startsAt),
          ),
        ),
      );
    case "Material":
      return mapQuery(materialList, (all) =>
        all.map((material) =>
          toOption(material, { name: type, params: { materialId: material.id } }, material.chapter),
        ),
      );
    case "Course":
      return mapQuery(courseList, (all) =>
        all
          .filter(({ published }) => published)
          .map((course) => toOption(course, { name: type, params: { courseId: course.id } })),
      );
  }
}
