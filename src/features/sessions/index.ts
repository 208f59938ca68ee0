export { NextSessionCard } from "./components/NextSessionCard";
export { formatTimeRange } from "./formatSession";
export { useAttendanceSummary } from "./hooks/attendance";
export { useEndSession } from "./hooks/sessionActions";
export { useClassRoom, useSession, useUpcomingSessions } from "./hooks/sessions";
